import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { updateCountListView } from '../../store/countListStore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

/** Shows the active location filter. Unlike a chip, it cannot scroll out of view. */
export function SelectedLocation({ locationName }: { locationName: string | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="map-pin" size={16} color="brand" />
      <AppText variant="bodyStrong" color="brand" numberOfLines={1} ellipsizeMode="head" style={styles.name}>
        {locationName ?? t('common.noLocation')}
      </AppText>
      <IconButton
        variant="plain"
        icon="x"
        label={t('countList.options.showAllLocations')}
        onPress={() => updateCountListView({ locationName: undefined })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryContainer,
  },
  name: { flex: 1 },
}));
