const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Under the documents directory: expo-audio's segments, and the saved recordings. */
const AUDIO_DIRECTORIES = ['Audio', 'recordings'];

const EXCLUSIONS = AUDIO_DIRECTORIES.map(
  (directory) => `<exclude domain="file" path="${directory}" />`,
).join('');

/** Android 11 and older read fullBackupContent, and newer versions read dataExtractionRules. */
const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    // A device-to-device transfer is not bound by the cloud quota, so it keeps the audio.
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup></data-extraction-rules>`,
  },
];

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });
}

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      for (const { resourceName, xml } of RULE_FILES) {
        await fs.writeFile(
          path.join(directory, `${resourceName}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
}

/**
 * Android backs up nothing of an app whose data exceeds 25 MB, which is 52 minutes of audio.
 * Excluding the audio keeps the database in the backup.
 */
module.exports = function withAudioExcludedFromBackup(config) {
  return withRuleFiles(withRuleAttributes(config));
};
