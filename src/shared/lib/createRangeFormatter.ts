export function createRangeFormatter(
  formatValue: (date: string) => string,
): (start: string, end: string) => string {
  return (start, end) =>
    start === end
      ? formatValue(start)
      : `${formatValue(start)} – ${formatValue(end)}`;
}
