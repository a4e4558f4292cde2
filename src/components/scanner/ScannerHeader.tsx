import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ScanLocation } from '../../domain/scan';
import { Button } from '../ui/Button';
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
    locationName === undefined ? t('scanner.location.all') : (locationName ?? t('common.noLocation'));
  return (
    <View style={styles.header}>
      <IconButton icon="x" label={t('scanner.close')} onPress={onClose} />
      <Button
        variant="secondary"
        isCompact
        icon="map-pin"
        trailingIcon="chevron-down"
        label={locationLabel}
        accessibilityLabel={t('scanner.location.button', { name: locationLabel })}
        onPress={onSelectLocation}
        style={styles.location}
      />
      <IconButton
        icon="sun"
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        isActive={isTorchOn}
        disabled={!isTorchAvailable}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  location: { flexShrink: 1 },
});
