import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import type { AppDependencies } from '../src/platform/dependencies';
import { DevControls } from './controls/DevControls';
import { injectDatabaseFaults } from './databaseFaults';
import { createDevDependencies } from './devDependencies';
import { readLaunchOptions } from './launchOptions';
import { loadSessions, type LoadRequest } from './loadSessions';

const launchOptions = readLaunchOptions();
const devDependencies = createDevDependencies(launchOptions);
const appDependencies: AppDependencies = {
  ...devDependencies,
  databaseOpener: injectDatabaseFaults(devDependencies.databaseOpener, launchOptions),
};

export function DevApp(): ReactElement {
  const [loadRequest, setLoadRequest] = useState<LoadRequest | null>(
    launchOptions.sessions ? { sessions: launchOptions.sessions, onlyIfEmpty: true } : null,
  );

  useEffect(() => {
    if (loadRequest) void loadSessions(devDependencies, loadRequest).finally(() => setLoadRequest(null));
  }, [loadRequest]);

  if (loadRequest) return <ActivityIndicator size="large" style={styles.root} />;
  return (
    <View style={styles.root}>
      <App dependencies={appDependencies} />
      {!launchOptions.hideControls && (
        <DevControls
          dependencies={devDependencies}
          onRestart={(sessions) => setLoadRequest({ sessions, onlyIfEmpty: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
