const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard or a remote with arrow keys changes Android's `navigation` configuration each time it wakes or sleeps.
 * Unless the activity claims that change, Android recreates it, which closes the book.
 */
module.exports = function withPageKeys(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const claimed = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...claimed].join('|');
    return mod;
  });
};
