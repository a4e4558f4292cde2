export const MIN_CLEARABLE_LINE_COUNT = 50;

interface LineReadResult {
  /** The lines that were completed since the previous call. */
  newLines: string[];
  /** Whether the input should now be cleared. The reader works whether or not clearing succeeds. */
  isClearable: boolean;
}

/**
 * Returns a function that takes the whole text of an input to which a handheld scanner appends lines.
 *
 * React Native discards `clear()` when the native input has received a key that JavaScript has not yet seen, and does
 * not report that. The reader therefore detects a cleared input from its text. It asks for clearing only after many
 * lines, because a short text that was cleared and scanned again would equal one that was not cleared.
 */
export function createLineReader(): (text: string) => LineReadResult {
  let consumedText = '';
  let isClearRequested = false;

  return function readLines(text) {
    if (!text.startsWith(consumedText)) {
      // Otherwise Backspace on a hardware keyboard shortened the text, whose remaining lines were read before.
      const wasCleared = isClearRequested && text !== consumedText.slice(0, -1);
      consumedText = wasCleared ? '' : text;
      isClearRequested = false;
    }

    const lines = text.slice(consumedText.length).split('\n');
    const incompleteLine = lines.pop() ?? '';
    consumedText = text.slice(0, text.length - incompleteLine.length);

    const isClearable = incompleteLine === '' && text.split('\n').length > MIN_CLEARABLE_LINE_COUNT;
    isClearRequested ||= isClearable;
    return { newLines: lines, isClearable };
  };
}
