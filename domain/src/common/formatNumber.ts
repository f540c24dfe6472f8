const formatsByKey = new Map<string, Intl.NumberFormat>();

/** Like `toLocaleString`, but builds each format once. */
export function formatNumber(
  value: number,
  localeTag: string,
  options: Intl.NumberFormatOptions,
): string {
  const key = localeTag + JSON.stringify(options);
  const format =
    formatsByKey.get(key) ?? new Intl.NumberFormat(localeTag, options);
  formatsByKey.set(key, format);
  return format.format(value);
}
