import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { emulateFontScale } from './browser/emulateFontScale';
import { preserveScreenLayout } from './browser/preserveScreenLayout';
import { DevApp } from './DevApp';
import { readLaunchOptions } from './launchOptions';

if (Platform.OS === 'web') preserveScreenLayout();

const { fontScale } = readLaunchOptions();
if (fontScale !== undefined) emulateFontScale(fontScale);

registerRootComponent(DevApp);
