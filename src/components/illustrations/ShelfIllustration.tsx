import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** Two stocked shelves and a tally. It scales to the height that `style` gives it, and is decorative. */
export function ShelfIllustration({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const outlineColor = isDark ? colors.onPrimaryContainer : colors.onPrimary;
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 240 200" style={StyleSheet.absoluteFill}>
        <Circle cx={120} cy={100} r={96} fill={colors.primaryContainer} />
        <G stroke={outlineColor} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
          {/* Upper shelf: a carton, a bottle and a jar. */}
          <Rect x={42} y={48} width={52} height={46} rx={5} fill={colors.primary} />
          <Path d="M61 48v17l7-4 7 4V48z" fill={colors.primaryContainer} />
          <Path
            d="M111 40h10v13c0 5 7 7 7 14v23a4 4 0 0 1-4 4h-16a4 4 0 0 1-4-4V67c0-7 7-9 7-14z"
            fill={colors.surface}
          />
          <Rect x={104} y={71} width={24} height={13} fill={tones.green.container} />
          <Rect x={138} y={71} width={24} height={23} rx={5} fill={tones.yellow.container} />
          <Rect x={140} y={64} width={20} height={7} rx={2} fill={colors.surface} />
          <Rect x={24} y={94} width={192} height={7} rx={3.5} fill={colors.surface} />

          {/* Lower shelf: three tins and a carton with a barcode. */}
          <Rect x={50} y={138} width={26} height={20} rx={4} fill={colors.surface} />
          <Rect x={76} y={138} width={26} height={20} rx={4} fill={colors.surface} />
          <Rect x={63} y={118} width={26} height={20} rx={4} fill={tones.red.container} />
          <Path d="M59 148h8M85 148h8M72 128h8" />
          <Rect x={116} y={114} width={72} height={44} rx={5} fill={colors.primary} />
          <Rect x={140} y={127} width={39} height={22} rx={3} fill={colors.surface} stroke="none" />
          <Path d="M146 133v10M151 133v10M158 133v10M162 133v10M166 133v10M173 133v10" strokeWidth={2} />
          <Rect x={24} y={158} width={192} height={7} rx={3.5} fill={colors.surface} />

          {/* A tally of five. */}
          <Circle cx={192} cy={44} r={29} fill={colors.surface} />
          <Path d="M180 32v24M188 32v24M196 32v24M204 32v24" />
          <Path d="M174 52l36-16" stroke={tones.orange.fill} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
