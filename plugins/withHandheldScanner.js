const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth scanner that connects or goes to sleep changes Android's `navigation` configuration. Unless the
 * activity handles that change, Android recreates it, which closes the open screen and discards its unsaved count.
 */
module.exports = function withHandheldScanner(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const handledChanges = new Set(activity.$['android:configChanges'].split('|')).add('navigation');
    activity.$['android:configChanges'] = [...handledChanges].join('|');
    return manifestConfig;
  });
};
