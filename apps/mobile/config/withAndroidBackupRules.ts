import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * With an `include` rule, Android backs up nothing else. That leaves out the caches, which would
 * count toward the 25 MB quota, and expo-secure-store's entries, which no other device can decrypt.
 */
const INCLUDE_DOCUMENTS = '<include domain="file" path="SQLite/"/>';

/** `fullBackupContent` applies up to Android 11, and `dataExtractionRules` from Android 12. */
const RULE_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_DOCUMENTS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DOCUMENTS}</cloud-backup>
  <device-transfer>${INCLUDE_DOCUMENTS}</device-transfer>
</data-extraction-rules>`,
  },
];

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of RULE_RESOURCES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const { resourceName, xml } of RULE_RESOURCES) {
        await writeFile(path.join(directory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);

/** Makes the documents database, and only it, follow the user to a new Android device. */
export const withAndroidBackupRules: ConfigPlugin = (config) =>
  withRuleFiles(withRuleAttributes(config));
