import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../hooks/useAppContext';
import { useShowError } from '../../hooks/useShowError';
import { shareTemplate } from '../../services/import/shareTemplate';
import { ListRow } from '../ui/ListRow';

export function TemplateRow(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { mutate, isPending } = useMutation({ mutationFn: () => shareTemplate(context), onError: useShowError() });
  return (
    <ListRow
      icon="download"
      title={t('importer.template.title')}
      subtitle={t('importer.template.subtitle')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
