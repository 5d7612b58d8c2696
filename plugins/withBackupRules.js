const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/**
 * Android backs up only what is included: expo-sqlite's files and AsyncStorage's database.
 * Tokens are in shared preferences, and so stay out.
 */
const RULES = '<include domain="file" path="SQLite" /><include domain="database" path="." />';

const RESOURCE_FILES = {
  "backup_rules.xml": `<full-backup-content>${RULES}</full-backup-content>`,
  "data_extraction_rules.xml": `<data-extraction-rules><cloud-backup>${RULES}</cloud-backup><device-transfer>${RULES}</device-transfer></data-extraction-rules>`,
};

async function writeResourceFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(RESOURCE_FILES)) {
    await writeFile(path.join(directory, name), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ["android", writeResourceFiles]);
  return withAndroidManifest(configWithFiles, setManifestAttributes);
};
