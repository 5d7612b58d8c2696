import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { compileModsAsync, XML } from "expo/config-plugins";
import packageJson from "../package.json";
import withBackupRules from "../plugins/withBackupRules";

interface Element {
  $: Record<string, string>;
}

const ROOT = path.join(__dirname, "..");
const { android, ios } = introspectConfig();
const { manifest } = android.manifest;

/** Applies every config plugin in memory. It needs neither a network nor a platform SDK. */
function introspectConfig() {
  const cliPath = require.resolve("expo/bin/cli");
  const output = execFileSync(
    process.execPath,
    [cliPath, "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  return JSON.parse(output.toString())._internal.modResults;
}

function getName(element: Element) {
  return element.$["android:name"];
}

function readAndroidSource(packageName: string, fileName: string) {
  const filePath = path.join(ROOT, "node_modules", packageName, "android/src/main", fileName);
  return existsSync(filePath) ? readFileSync(filePath, "utf8") : "";
}

describe("permissions", () => {
  test("Android asks only for the network, its state and vibration", () => {
    const appPermissions: Element[] = manifest["uses-permission"];
    const removedNames = appPermissions
      .filter(({ $ }) => $["tools:node"] === "remove")
      .map(getName);
    // Gradle merges the libraries' manifests into the app's.
    const libraryNames = Object.keys(packageJson.dependencies).flatMap(
      (name) =>
        readAndroidSource(name, "AndroidManifest.xml").match(/android\.permission\.\w+/g) ?? [],
    );
    const names = [...appPermissions.map(getName), ...libraryNames];
    expect(new Set(names.filter((name) => !removedNames.includes(name)))).toEqual(
      new Set(
        ["INTERNET", "ACCESS_NETWORK_STATE", "VIBRATE"].map((name) => `android.permission.${name}`),
      ),
    );
  });

  test("iOS has no usage description, not even for Face ID", () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual(
      [],
    );
  });
});

test.each(["com.android.settings.TTS_SETTINGS", "android.speech.tts.engine.INSTALL_TTS_DATA"])(
  "the manifest queries %s once",
  (expectedAction) => {
    const queries: { intent: { action: Element[] }[] }[] = manifest.queries;
    const actions = queries.flatMap(({ intent }) =>
      intent.flatMap(({ action }) => action.map(getName)),
    );
    expect(actions.filter((action) => action === expectedAction)).toHaveLength(1);
  },
);

describe("Android backup", () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), "backup-rules-"));
  /** An include rule excludes everything else, so the tokens' shared preferences stay out. */
  const EXPECTED_RULES = {
    include: [{ $: { domain: "file", path: "SQLite" } }, { $: { domain: "database", path: "." } }],
  };

  function readRules(attributeName: string) {
    const resourceName = manifest.application[0].$[attributeName].replace("@", "");
    const resourcePath = path.join(projectRoot, "android/app/src/main/res", `${resourceName}.xml`);
    return XML.readXMLAsync({ path: resourcePath });
  }

  beforeAll(async () => {
    // Introspection skips the mods that write files, so that one runs alone in an empty project.
    const config = withBackupRules({ name: "test", slug: "test" });
    const mods = { android: { dangerous: config.mods.android.dangerous } };
    await compileModsAsync({ ...config, mods }, { projectRoot, platforms: ["android"] });
  });
  afterAll(() => rmSync(projectRoot, { recursive: true }));

  test("up to Android 11 holds only the databases", async () => {
    expect(await readRules("android:fullBackupContent")).toEqual({
      "full-backup-content": EXPECTED_RULES,
    });
  });

  test("from Android 12 holds only the databases, in the cloud and between devices", async () => {
    expect(await readRules("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": {
        "cloud-backup": [EXPECTED_RULES],
        "device-transfer": [EXPECTED_RULES],
      },
    });
  });

  test.each([
    [
      "expo-sqlite",
      "SQLite in the file domain",
      "expo/modules/sqlite/SQLiteModule.kt",
      /filesDir.*"SQLite"/,
    ],
    [
      "@react-native-async-storage/async-storage",
      "the database domain",
      "com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java",
      /extends SQLiteOpenHelper/,
    ],
    [
      "expo-secure-store",
      "shared preferences",
      "expo/modules/securestore/SecureStoreModule.kt",
      /getSharedPreferences\(SHARED_PREFERENCES_NAME/,
    ],
  ])("%s still stores its data in %s", (packageName, _location, fileName, expectedPattern) => {
    expect(readAndroidSource(packageName, `java/${fileName}`)).toMatch(expectedPattern);
  });
});
