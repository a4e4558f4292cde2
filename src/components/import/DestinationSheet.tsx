import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DestinationType, ImportDestination } from '../../hooks/import/useImportDestination';
import type { ImportFile } from '../../services/import/readImportFile';
import { CountModeSwitch } from '../sessions/CountModeSwitch';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface DestinationSheetProps {
  file: ImportFile;
  destination: ImportDestination;
  onClose: () => void;
}

export function getDestinationTextKey(type: DestinationType, file: ImportFile): DestinationType | 'restore' {
  return type === 'new' && file.type === 'backup' ? 'restore' : type;
}

export function DestinationSheet({ file, destination, onClose }: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();

  /** Only a new session has further options. */
  function selectType(type: DestinationType): void {
    destination.setType(type);
    if (type !== 'new') onClose();
  }

  return (
    <Sheet
      title={t('importer.destination.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {destination.availableTypes.length > 1 && (
        <ListGroup>
          {destination.availableTypes.map((type) => (
            <OptionRow
              key={type}
              title={t(`importer.destination.${getDestinationTextKey(type, file)}.label`)}
              subtitle={t(`importer.destination.${getDestinationTextKey(type, file)}.description`, {
                sessionName: destination.openSession?.name ?? '',
              })}
              isSelected={type === destination.type}
              onPress={() => selectType(type)}
            />
          ))}
        </ListGroup>
      )}
      {destination.type === 'new' && (
        // A portal receives its props one render late, which would move the cursor of a controlled input.
        <TextField
          label={t('importer.destination.nameLabel')}
          defaultValue={destination.name}
          returnKeyType="done"
          onChangeText={destination.setNameText}
          onSubmitEditing={onClose}
        />
      )}
      {destination.type === 'new' && file.type === 'productList' && (
        <CountModeSwitch countMode={destination.countMode} onChange={destination.setCountMode} />
      )}
    </Sheet>
  );
}
