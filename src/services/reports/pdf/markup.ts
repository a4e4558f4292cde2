import escapeHtml from 'escape-html';

/** HTML in which all text has been escaped. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = string | number | Markup | readonly Markup[] | null | false;

/** A template tag that escapes each interpolated string. `null` and `false` render nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + toHtml(values[index] ?? null)).join('') };
}

function toHtml(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'html' in value ? value.html : value.map(toHtml).join('');
}
