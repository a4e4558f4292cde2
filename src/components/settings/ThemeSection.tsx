import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const selectedPreference = useSettingsStore((state) => state.themePreference);
  return (
    <>
      <SectionHeader title={t('settings.theme.title')} />
      <SegmentedControl
        segments={[
          { value: 'system', label: t('settings.theme.system'), icon: 'smartphone' },
          { value: 'light', label: t('settings.theme.light'), icon: 'sun' },
          { value: 'dark', label: t('settings.theme.dark'), icon: 'moon' },
        ]}
        selectedValue={selectedPreference}
        onSelect={(themePreference) => updateSettings({ themePreference })}
      />
    </>
  );
}
