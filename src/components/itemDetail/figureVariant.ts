import type { TextVariant } from '../../constants/theme';

/** Returns the largest variant in which `text` fits half of the banner. A TextInput cannot shrink its own text. */
export function getFigureVariant(text: string): TextVariant {
  if (text.length <= 4) return 'quantity';
  if (text.length <= 5) return 'display';
  return text.length <= 8 ? 'headline' : 'section';
}
