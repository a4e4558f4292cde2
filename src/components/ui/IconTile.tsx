import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'brand', isLarge = false }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: tones[tone].container }]}>
      <Icon name={icon} size={isLarge ? 28 : 18} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  large: { width: 64, height: 64, borderRadius: RADIUS.banner },
});
