import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { createLineReader } from '../../domain/lineReader';

/**
 * An invisible input for a scanner that acts as a keyboard. It keeps the focus while it is mounted.
 * Such a scanner types faster than JavaScript can reset the text, so the input is uncontrolled and multiline:
 * Enter stays in the text and separates the codes.
 */
export function HandheldInput({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [readLines] = useState(createLineReader);
  const [clearableText, setClearableText] = useState<string | null>(null);

  // `clear()` sends the event count of the last render, so inside onChangeText it would always be discarded.
  useEffect(() => {
    if (clearableText !== null) inputRef.current?.clear();
  }, [clearableText]);

  function readCodes(text: string): void {
    const { newLines, isClearable } = readLines(text);
    for (const line of newLines) onCode(line);
    setClearableText(isClearable ? text : null);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.handheldInput')}
      // Unlike `focus()`, this waits until the screen is attached to the window.
      autoFocus
      multiline
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // On iOS this turns off smart punctuation, which would replace "--" with a dash.
      keyboardType="ascii-capable"
      onChangeText={readCodes}
      onBlur={() => inputRef.current?.focus()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view without a size.
  input: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, opacity: 0, pointerEvents: 'none' },
});
