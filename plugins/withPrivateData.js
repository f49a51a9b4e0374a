const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE_FROM_BACKUP = `    // Keeps the database folder out of iCloud and computer backups.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("SQLite")
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    var folderValues = URLResourceValues()
    folderValues.isExcludedFromBackup = true
    try? databaseFolder.setResourceValues(folderValues)

`;

/** @type {ConfigPlugin} `allowBackup: false` alone does not stop Android's device-to-device transfer. */
const withExtractionRules = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_extraction';
    return mod;
  });

/** @type {ConfigPlugin} */
const withExtractionRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'no_extraction.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

/** @type {ConfigPlugin} No Expo API sets this flag. */
const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('AppDelegate has changed: the database would be backed up to iCloud.');
    if (!contents.includes(EXCLUDE_FROM_BACKUP))
      mod.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_FROM_BACKUP + LAUNCH_END);
    return mod;
  });

/** @type {ConfigPlugin} expo-notifications asks for push, which local notifications do not need. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** @type {ConfigPlugin} */
module.exports = (config) =>
  withPlugins(config, [withExtractionRules, withExtractionRulesFile, withoutIosBackup, withoutPush]);
