const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// SecureStore's values cannot be decrypted on another phone, because its key is not backed up.
const RULES = `
  <include domain="file" path="SQLite" />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
`;

const RESOURCE_FILES = {
  // Android 11 and earlier
  'backup_rules.xml': `<full-backup-content>${RULES}</full-backup-content>`,
  // Android 12 and later
  'data_extraction_rules.xml': `<data-extraction-rules>
<cloud-backup>${RULES}</cloud-backup>
<device-transfer>${RULES}</device-transfer>
</data-extraction-rules>`,
};

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RESOURCE_FILES)) {
    await writeFile(path.join(directory, fileName), xml);
  }
  return config;
}

/** Includes the database in Android's backup, so that it reaches a new phone without an account. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRuleFiles), [
    'android',
    writeRuleFiles,
  ]);
};
