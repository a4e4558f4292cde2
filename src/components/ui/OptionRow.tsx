import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'tone' | 'disabled' | 'aria-label'
> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isSelected, ...rowProps }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <View style={[styles.indicator, styles[role], isSelected && styles.selected]}>
          {isSelected && <Icon name="check" size={14} color="onPrimary" />}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
