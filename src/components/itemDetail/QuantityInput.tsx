import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/theme';
import type { Quantity } from '../../domain/quantity';
import { hasOperator } from '../../domain/quantityInput';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { AppText } from '../ui/AppText';
import { getFigureVariant } from './figureVariant';

interface QuantityInputProps {
  text: string;
  /** The value of `text`, or the stored count while `text` is empty. */
  quantity: Quantity | null;
  caption: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/**
 * Shows what the keypad types, and accepts pasted text and a hardware keyboard without opening the system keyboard.
 * The input is the large figure itself. For an expression it moves below the result, and stays mounted to keep its focus.
 */
export function QuantityInput({ text, quantity, caption, onChangeText, onSubmit }: QuantityInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const figureText = useFormatters().formatQuantity(quantity);
  const isExpression = hasOperator(text);
  // A lineHeight misaligns the text of a TextInput on iOS.
  const { fontFamily, fontSize } = TEXT_VARIANTS[isExpression ? 'body' : getFigureVariant(text || figureText)];
  useVoiceOverAnnouncement(text === '' || quantity === null ? null : figureText);
  return (
    <>
      {isExpression && (
        <View style={styles.figure}>
          <AppText aria-live="polite" variant={getFigureVariant(figureText)} numberOfLines={1} adjustsFontSizeToFit>
            {figureText}
          </AppText>
        </View>
      )}
      <View style={!isExpression && styles.figure}>
        <TextInput
          aria-label={t('itemDetail.quantityLabel')}
          autoFocus
          autoCorrect={false}
          inputMode="none"
          // iOS recycles native inputs, and one whose `multiline` changes shows the keyboard again.
          // The value therefore equals that of HandheldInput, the other input without a keyboard.
          multiline={Platform.OS === 'ios'}
          scrollEnabled={false}
          submitBehavior="submit"
          maxFontSizeMultiplier={isExpression ? 1.5 : 1}
          placeholder={figureText}
          placeholderTextColor={quantity === null ? colors.textSecondary : colors.text}
          selectionColor={colors.primary}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[styles.input, isExpression && styles.caption, { fontFamily, fontSize }]}
        />
      </View>
      {!isExpression && (
        <AppText variant="secondary" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: { padding: 0, includeFontPadding: false, outlineStyle: 'solid', outlineWidth: 0, color: colors.text },
  figure: { minHeight: 56, justifyContent: 'center' },
  caption: { minHeight: 20, color: colors.textSecondary },
}));
