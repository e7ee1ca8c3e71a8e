// Puts progress in the phones' own backups, and keeps downloads and secrets out of them.
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

/** Under Documents; see `storedFiles.native.ts`. */
const DOWNLOADS = "downloads-v1";

/** AsyncStorage's database. Once anything is included, Android leaves out all the rest. */
const PROGRESS = ["RKStorage", "RKStorage-journal", "RKStorage-wal"]
  .map((path) => `<include domain="database" path="${path}" />`)
  .join("");

/** Android 11 and earlier read the first, and later versions the second. */
const RULES = {
  "android:fullBackupContent": [
    "backup_rules",
    `<full-backup-content>${PROGRESS}</full-backup-content>`,
  ],
  "android:dataExtractionRules": [
    "data_extraction_rules",
    `<data-extraction-rules><cloud-backup>${PROGRESS}</cloud-backup><device-transfer>${PROGRESS}</device-transfer></data-extraction-rules>`,
  ],
};

/** iOS backs up all of Documents, except what carries this mark. No Expo module can set it. */
const EXCLUDE_DOWNLOADS = `    var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${DOWNLOADS}", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    try? downloads.setResourceValues(notBackedUp)`;

function withRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (android) => {
      const folder = join(android.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.values(RULES))
        await writeFile(join(folder, `${name}.xml`), xml);
      return android;
    },
  ]);
}

function withRulesInManifest(config) {
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
      application.$[attribute] = `@xml/${name}`;
    return android;
  });
}

function withProgressOnIos(config) {
  return withInfoPlist(config, (ios) => {
    ios.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return ios;
  });
}

function withoutDownloadsOnIos(config) {
  return withAppDelegate(config, (ios) => {
    ios.modResults.contents = CodeGenerator.mergeContents({
      tag: "exclude-downloads-from-backup",
      src: ios.modResults.contents,
      newSrc: EXCLUDE_DOWNLOADS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return ios;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    withRuleFiles,
    withRulesInManifest,
    withProgressOnIos,
    withoutDownloadsOnIos,
  ]);
