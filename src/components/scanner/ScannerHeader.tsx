import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { ScanLocation } from '../../domain/scan';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

interface ScannerHeaderProps {
  locationName: ScanLocation;
  isTorchOn: boolean;
  isTorchAvailable: boolean;
  onClose: () => void;
  onSelectLocation: () => void;
  onToggleTorch: () => void;
}

export function ScannerHeader({
  locationName,
  isTorchOn,
  isTorchAvailable,
  onClose,
  onSelectLocation,
  onToggleTorch,
}: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const locationLabel =
    locationName === undefined ? t('common.allLocations') : (locationName ?? t('common.noLocation'));
  return (
    <View style={styles.header}>
      <IconButton icon="x" label={t('scanner.close')} onPress={onClose} />
      <Chip
        icon="map-pin"
        trailingIcon="chevron-down"
        label={locationLabel}
        accessibilityHint={t('scanner.location.title')}
        onPress={onSelectLocation}
      />
      <View style={styles.torch}>
        {isTorchAvailable && (
          <IconButton
            icon="sun"
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            isActive={isTorchOn}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  torch: { width: SIZES.touchTarget },
});
