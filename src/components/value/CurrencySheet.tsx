import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { searchCurrencies } from '../../domain/currency';
import { Notice } from '../ui/Notice';
import { OptionRow } from '../ui/OptionRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface CurrencySheetProps {
  selectedCode: string;
  onSelect: (currencyCode: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ selectedCode, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchCurrencies(searchText);
  const currencies = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
  return (
    <Sheet
      hasOwnScrolling
      title={t('variance.currency.title')}
      subtitle={t('variance.currency.subtitle')}
      onClose={onClose}
    >
      <SearchField label={t('variance.currency.search')} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={currencies}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Notice icon="search" text={t('variance.currency.noMatch')} />}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            title={name}
            value={code}
            isSelected={code === selectedCode}
            onPress={() => {
              onClose();
              onSelect(code);
            }}
          />
        )}
      />
    </Sheet>
  );
}
