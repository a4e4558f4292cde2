import { normalizeText, splitWords } from './text';

/** Three or more letters of an alphabetic script, in normalized text. Codes and numbers have no spelling. */
export const SPELLING_WORD_PATTERN = /[a-zß-öø-\u1fff]{3,}/g;

// Each term becomes an SQL condition, and SQLite limits the depth of an expression.
const MAX_SEARCH_LENGTH = 200;

/** An item matches a search when it contains every term, in any order. */
export function listSearchTerms(searchText: string): string[] {
  return splitWords(normalizeText(searchText).slice(0, MAX_SEARCH_LENGTH));
}

export function listSpellingWords(text: string): string[] {
  return normalizeText(text).match(SPELLING_WORD_PATTERN) ?? [];
}
