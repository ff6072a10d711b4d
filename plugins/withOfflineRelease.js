const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Takes the network away from Android release builds. Development builds need it to reach Metro. */
module.exports = function withOfflineRelease(config) {
  return withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
};
