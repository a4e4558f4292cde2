import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant, type Theme, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { MaxFontScaleContext } from './FontScaleLimit';

/** `neutral` is secondary text, and `brand` is the colour of links. */
export type ContentColor = 'text' | 'onPrimary' | ToneName;

export function getContentColor(theme: Theme, color: ContentColor): string {
  return color === 'text' || color === 'onPrimary' ? theme.colors[color] : theme.tones[color].text;
}

// Body text doubles with the system text size. Large text grows less, as it does in the system's own styles.
const MAX_FONT_SIZE_INCREASE = 15;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Gives all digits one width, for numbers in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const { lineHeight, ...fontStyle } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, 1 + MAX_FONT_SIZE_INCREASE / fontStyle.fontSize)}
      style={[
        fontStyle,
        // A lineHeight does not shrink with the font. If the frame rounds below it, iOS shrinks the text to 4 points.
        textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight },
        { color: getContentColor(theme, color), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
