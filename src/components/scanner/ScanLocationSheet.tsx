import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanLocation } from '../../domain/scan';
import { LocationList } from '../items/LocationList';
import { Sheet } from '../ui/Sheet';

interface ScanLocationSheetProps {
  sessionId: string;
  selectedLocationName: ScanLocation;
  onSelect: (locationName: ScanLocation) => void;
  onClose: () => void;
}

export function ScanLocationSheet({ onSelect, onClose, ...listProps }: ScanLocationSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectLocation(locationName: ScanLocation): void {
    onSelect(locationName);
    onClose();
  }

  return (
    <Sheet
      hasOwnScrolling
      title={t('scanner.location.title')}
      subtitle={t('scanner.location.subtitle')}
      onClose={onClose}
    >
      <LocationList onSelect={selectLocation} {...listProps} />
    </Sheet>
  );
}
