const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

// A cloud backup has room for 25 MB, so it takes the records and no books. A device transfer takes everything.
const RECORDS = '<include domain="database" path="." />';
const BACKUP_RULES = `<full-backup-content>${RECORDS}</full-backup-content>\n`;
const EXTRACTION_RULES = `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup></data-extraction-rules>\n`;

/** Raises AsyncStorage's limit of 6 MB, and says what Android backs up. */
module.exports = function withAndroidStorage(config, { asyncStorageMB }) {
  const raiseLimit = (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(asyncStorageMB),
    );
    return mod;
  };
  const nameRules = (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  };
  return withPlugins(config, [
    [withGradleProperties, raiseLimit],
    [withAndroidManifest, nameRules],
    (next) => withAndroidFile(next, 'main/res/xml/backup_rules.xml', BACKUP_RULES),
    (next) => withAndroidFile(next, 'main/res/xml/data_extraction_rules.xml', EXTRACTION_RULES),
  ]);
};
