/** Joins the non-empty parts with commas, at which screen readers pause. */
export function buildAccessibilityLabel(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
