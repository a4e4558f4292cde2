import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationNode } from '../../domain/erpLocations';
import type { LocationSelection } from '../../hooks/erp/useLocationSelection';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { StateCard } from '../ui/StateCard';
import { SwitchRow } from '../ui/SwitchRow';

interface SelectionControlsProps {
  locations: readonly LocationNode[];
  listedLocations: readonly LocationNode[];
  selection: LocationSelection;
}

export function SelectionControls({ locations, listedLocations, selection }: SelectionControlsProps): ReactElement {
  const { t } = useTranslation();
  if (listedLocations.length === 0) {
    return <StateCard icon="search" title={t('erp.import.noMatchTitle')} message={t('erp.import.noMatchMessage')} />;
  }
  const listedIds = listedLocations.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selection.selectedIds.has(id));
  return (
    <>
      {listedLocations.some(({ descendantCount }) => descendantCount > 0) && (
        <ListGroup>
          <SwitchRow
            title={t('erp.import.includeChildren')}
            isOn={selection.includesDescendants}
            onChange={selection.setIncludesDescendants}
          />
        </ListGroup>
      )}
      <SectionHeader
        title={t('erp.import.selectedCount', {
          selectedCount: selection.selectedIds.size,
          locationCount: locations.length,
        })}
        action={{
          label: areAllSelected ? t('erp.import.clear') : t('erp.import.selectAll'),
          onPress: () => selection.setSelected(listedIds, !areAllSelected),
        }}
      />
    </>
  );
}
