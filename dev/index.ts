import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { preserveScreenLayout } from './browser/preserveScreenLayout';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') preserveScreenLayout();

registerRootComponent(DevApp);
