const { AndroidConfig, withAndroidManifest, withMainActivity } = require('expo/config-plugins');

// A change that is not listed restarts the activity, and the reader with it.
const CONFIG_CHANGES = [
  'density',
  'fontScale',
  'keyboard',
  'keyboardHidden',
  'navigation',
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
  'touchscreen',
  'uiMode',
];

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const FORGET_OLD_INTENT = `
    // Android repeats the launch intent when it revives the app, which would open that file again.
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)`;

/** Lets the Android activity live in a resizable window beside another app, and be revived after a kill. */
module.exports = function withMultitasking(config) {
  const resizable = withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    activity['android:configChanges'] = [...handled].join('|');
    activity['android:resizeableActivity'] = 'true';
    return mod;
  });
  return withMainActivity(resizable, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to extend.');
    if (!contents.includes(FORGET_OLD_INTENT))
      mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + FORGET_OLD_INTENT);
    return mod;
  });
};
