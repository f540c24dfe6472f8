/** Joins the present parts of a detail line: "3 boxes · 21 lb". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
