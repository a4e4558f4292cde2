import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { AccessibilityLayer } from '../components/ui/AccessibilityLayer';
import { Snackbar } from '../components/ui/Snackbar';
import type { Theme } from '../constants/theme';
import { useEntitlementRefresh } from '../hooks/premium/useEntitlementRefresh';
import { useAppContext } from '../hooks/useAppContext';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors, card: colors.surface } };
}

export function NavigationRoot(): ReactElement {
  const { diagnostics } = useAppContext();
  const navigationRef = useNavigationContainerRef();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useEntitlementRefresh();

  function reportScreenName(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) diagnostics.setScreenName(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={reportScreenName}
      onStateChange={reportScreenName}
    >
      {/* Sheets and dialogs render in this host, where they can use queries and navigation. */}
      <Portal.Host>
        <AccessibilityLayer>
          <RootNavigator />
        </AccessibilityLayer>
      </Portal.Host>
      <Snackbar />
    </NavigationContainer>
  );
}
