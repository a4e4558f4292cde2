import type { Item } from '../domain/item';
import { listSpellingWords } from '../domain/search';
import type { SqlReader, Transaction } from './database';

const CANDIDATE_COUNT = 50;

/** Adds the words in the names of `items`, which belong to one session. */
export async function insertVocabulary(transaction: Transaction, items: readonly Item[]): Promise<void> {
  const sessionId = items[0]?.sessionId;
  if (sessionId === undefined) return;
  const words = new Set(items.flatMap((item) => listSpellingWords(item.name)));
  await transaction.run('INSERT INTO vocabulary (sessionId, word) SELECT ?, value FROM json_each(?)', [
    sessionId,
    JSON.stringify([...words]),
  ]);
}

/** Returns the words that share the most bigrams with `word`, the best candidate first. */
export async function listCandidateWords(reader: SqlReader, sessionId: string, word: string): Promise<string[]> {
  const bigrams = Array.from({ length: word.length - 1 }, (_element, index) => word.slice(index, index + 2));
  const sharedBigramCount = bigrams.map(() => '(instr(word, ?) > 0)').join(' + ');
  // A typo in a short word can change every bigram, so equal first and last letters also count.
  const rows = await reader.getAll<{ word: string }>(
    `SELECT word FROM vocabulary WHERE sessionId = ? AND length(word) >= ?
     ORDER BY ${sharedBigramCount} + (substr(word, 1, 1) = ?) + (substr(word, -1) = ?) - abs(length(word) - ?) / 2.0 DESC
     LIMIT ?`,
    [sessionId, word.length - 1, ...bigrams, word.slice(0, 1), word.slice(-1), word.length, CANDIDATE_COUNT],
  );
  return rows.map((row) => row.word);
}
