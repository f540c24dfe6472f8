export function createRangeFormatter(
  formatDate: (date: string) => string,
): (firstDate: string, lastDate: string) => string {
  return (firstDate, lastDate) =>
    firstDate === lastDate
      ? formatDate(firstDate)
      : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
