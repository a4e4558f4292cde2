import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMBINE_CHOICES, type CombineChoice } from '../../domain/combining';
import { OptionSheet } from '../ui/OptionSheet';
import { SectionHeader } from '../ui/SectionHeader';

interface ConflictListHeaderProps {
  onChooseForAll: (choice: CombineChoice) => void;
}

export function ConflictListHeader({ onChooseForAll }: ConflictListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader
        title={t('backup.combine.reviewTitle')}
        action={{ label: t('backup.combine.chooseForAll'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <OptionSheet<CombineChoice | null>
          title={t('backup.combine.chooseForAll')}
          options={COMBINE_CHOICES.map((choice) => ({
            value: choice,
            label: t(`backup.combine.choices.${choice}`),
            description: t(`backup.combine.choiceHints.${choice}`),
          }))}
          selectedValue={null}
          onSelect={(choice) => choice && onChooseForAll(choice)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
