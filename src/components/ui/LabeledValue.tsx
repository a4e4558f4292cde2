import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { TextVariant } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';

interface LabeledValueProps extends Pick<AppTextProps, 'align'> {
  label: string;
  value: string;
  labelVariant?: TextVariant;
  valueVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A label above a large value. Screen readers read both as one element. */
export function LabeledValue({
  label,
  value,
  labelVariant = 'overline',
  valueVariant = 'headline',
  align,
  style,
}: LabeledValueProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <AppText variant={labelVariant} color="neutral" align={align}>
        {label}
      </AppText>
      <AppText variant={valueVariant} align={align}>
        {value}
      </AppText>
    </View>
  );
}
