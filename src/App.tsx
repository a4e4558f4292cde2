import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppStartup } from './AppStartup';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { createFormatters } from './domain/formatters';
import { useNativeColorScheme } from './hooks/settings/useNativeColorScheme';
import { FormattersContext } from './hooks/useFormatters';
import { createI18n } from './locales/i18n';
import type { AppDependencies } from './platform/dependencies';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const { languageTag } = dependencies.locale;
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const formatters = useMemo(() => createFormatters(languageTag), [languageTag]);
  useNativeColorScheme(dependencies.appearance);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <FormattersContext value={formatters}>
              <ThemeProvider>
                <AppStartup dependencies={dependencies} />
              </ThemeProvider>
            </FormattersContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
