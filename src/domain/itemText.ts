/** Joins the non-empty parts into one line, such as "OL-1002 · Aisle 3". */
export function joinDetails(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
