import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ErpCredentials } from '../../domain/erpConnection';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const TOPICS: readonly { field: keyof ErpCredentials; icon: IconName }[] = [
  { field: 'url', icon: 'globe' },
  { field: 'database', icon: 'database' },
  { field: 'login', icon: 'user' },
  { field: 'apiKey', icon: 'key' },
];

export function ConnectionHelp(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openHelp(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="text" isCompact icon="help-circle" label={t('erp.help.title')} onPress={openHelp} />
      {isOpen && (
        <Sheet title={t('erp.help.title')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {TOPICS.map(({ field, icon }) => (
              <ListRow key={field} icon={icon} title={t(`erp.connection.${field}`)} subtitle={t(`erp.help.${field}`)} />
            ))}
          </ListGroup>
          <Notice text={t('erp.help.plan')} />
        </Sheet>
      )}
    </>
  );
}
