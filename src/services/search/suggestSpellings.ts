import Fuse from 'fuse.js';

import type { SqlReader } from '../../database/database';
import { getItemPage } from '../../database/itemPages';
import { listCandidateWords } from '../../database/vocabulary';
import { listSearchTerms, listSpellingWords, SPELLING_WORD_PATTERN } from '../../domain/search';

const MAX_SUGGESTION_COUNT = 3;
// Fuse counts two transposed letters as two errors.
const MAX_ERROR_COUNT = 2;
const MAX_ERROR_RATIO = 0.5;

export async function hasSearchMatch(reader: SqlReader, sessionId: string, searchText: string): Promise<boolean> {
  const { items } = await getItemPage(reader, { sessionId, filter: 'all', order: 'file', searchText }, null, 1);
  return items.length > 0;
}

/** Returns searches that are spelled almost like `searchText` and match an item, the closest first. */
export async function suggestSpellings(reader: SqlReader, sessionId: string, searchText: string): Promise<string[]> {
  const text = listSearchTerms(searchText).join(' ');
  const correctionsByWord = new Map<string, string[]>();
  for (const word of listSpellingWords(text)) {
    correctionsByWord.set(word, await listCorrections(reader, sessionId, word));
  }

  const correctedTexts = Array.from({ length: MAX_SUGGESTION_COUNT }, (_element, rank) =>
    text.replace(SPELLING_WORD_PATTERN, (word) => {
      const corrections = correctionsByWord.get(word) ?? [];
      return corrections[rank] ?? corrections[0] ?? word;
    }),
  );

  const suggestions: string[] = [];
  for (const correctedText of new Set(correctedTexts)) {
    if (correctedText !== text && (await hasSearchMatch(reader, sessionId, correctedText))) {
      suggestions.push(correctedText);
    }
  }
  return suggestions;
}

/** Returns nothing for a `word` that is part of a known word. */
async function listCorrections(reader: SqlReader, sessionId: string, word: string): Promise<string[]> {
  const candidates = await listCandidateWords(reader, sessionId, word);
  if (candidates.some((candidate) => candidate.includes(word))) return [];
  const threshold = Math.min(MAX_ERROR_COUNT / word.length, MAX_ERROR_RATIO);
  return new Fuse(candidates, { threshold, ignoreLocation: true }).search(word).map((result) => result.item);
}
