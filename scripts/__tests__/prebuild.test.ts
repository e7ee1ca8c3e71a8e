// Generates the native projects, which needs no SDK, and reads what a phone would be told.
import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import plist from "@expo/plist";
import { APP_LINK_ROOTS } from "@ggr/domain/site/addresses";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ROOT } from "../run";

const CONFIG = ["app.config.ts", "assets", "firebaseFiles.js", "package.json", "plugins"];
const MODULES = join(ROOT, "node_modules");
const ANDROID = "android/app/src/main";
const IOS = "ios/GameGuideReader";
let scratch: string;
let read: (path: string) => string;

/** In a copy, so that a developer's own `ios/` and `android/` are left alone. */
async function prebuild(
  name: string,
  platform: string,
  files: Record<string, string> = {},
  settings = {},
) {
  const cwd = join(scratch, name);
  for (const path of CONFIG)
    await cp(join(ROOT, "frontend", path), join(cwd, path), { recursive: true });
  for (const [path, text] of Object.entries(files)) await writeFile(join(cwd, path), text);
  const args = [join(MODULES, "expo/bin/cli"), "prebuild", "--no-install", "--platform", platform];
  const env = {
    PATH: process.env.PATH,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...settings,
  };
  await promisify(execFile)(process.execPath, args, { cwd, env });
  return (path: string) => readFileSync(join(cwd, path), "utf8");
}

const tags = (xml: string, name: string) => xml.match(new RegExp(`<${name}\\s[^>]*>`, "g")) ?? [];
const infoPlist = () => (plist.default ?? plist).parse(read(`${IOS}/Info.plist`));

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), "prebuild-"));
  await symlink(MODULES, join(scratch, "node_modules"), "junction");
  read = await prebuild(
    "plain",
    "all",
    {},
    { APP_ID: "org.example.guides", EXPO_PUBLIC_API_URL: "https://guides.example.org" },
  );
}, 180_000);
afterAll(() => rm(scratch, { recursive: true, force: true }));

test("iOS starts the app from a scene", () => {
  expect(infoPlist().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
  });
  expect(read(`${IOS}/AppDelegate.swift`)).toContain("ExpoReactNativeFactoryProvider");
});

test("Firebase still starts in an app with scenes", async () => {
  const read = await prebuild("firebase", "ios", {
    "google-services.json": "{}",
    "GoogleService-Info.plist": "<plist><dict/></plist>",
  });
  const delegate = read(`${IOS}/AppDelegate.swift`);
  expect(delegate).toContain("FirebaseApp.configure()");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
}, 180_000);

test("the website's links open the operator's app", () => {
  expect(read(`${IOS}/GameGuideReader.entitlements`)).toContain("applinks:guides.example.org");
  expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain("org.example.guides");
  expect(read("android/app/build.gradle")).toContain("applicationId 'org.example.guides'");
  const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(
    read(`${ANDROID}/AndroidManifest.xml`),
  );
  expect(tags(filter, "data")).toEqual(
    APP_LINK_ROOTS.map(
      (root) =>
        `<data android:scheme="https" android:host="guides.example.org" android:pathPrefix="${root}"/>`,
    ),
  );
});

test("iOS asks for photos alone", () => {
  // The development client's build step takes the local network out of a release.
  expect(Object.keys(infoPlist()).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android asks for exactly these permissions, its libraries' included", () => {
  const libraries = readdirSync(MODULES)
    .flatMap((name) =>
      name.startsWith("@") ? readdirSync(join(MODULES, name)).map((one) => join(name, one)) : name,
    )
    .map((name) => join(MODULES, name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((path) => readFileSync(path, "utf8"));
  const all = tags(
    [read(`${ANDROID}/AndroidManifest.xml`), ...libraries].join(),
    "uses-permission",
  );
  const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1];
  const removed = all.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

  expect([...new Set(all.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    // The photo picker's, up to Android 12.
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("an iPhone's backup holds progress, and not downloads", () => {
  expect(infoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  const storedFiles = readFileSync(
    join(ROOT, "frontend/src/platform/storedFiles.native.ts"),
    "utf8",
  );
  const folder = /Paths\.document, ("[^"]+")/.exec(storedFiles)![1];
  expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
    new RegExp(`didFinishLaunching[^}]*${folder}[^}]*isExcludedFromBackup = true`),
  );
});

test.each([
  ["fullBackupContent", ["full-backup-content"]],
  ["dataExtractionRules", ["cloud-backup", "device-transfer"]],
])("Android's %s holds AsyncStorage's database and nothing else", (attribute, sections) => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:allowBackup="true"');
  const file = new RegExp(`android:${attribute}="@(xml/\\w+)"`).exec(manifest)![1];
  const rules = read(`${ANDROID}/res/${file}.xml`);
  for (const section of sections) {
    const [, inside] = new RegExp(`<${section}>(.*)</${section}>`, "s").exec(rules)!;
    expect(tags(inside, "include")).toEqual(
      ["", "-journal", "-wal"].map((end) => `<include domain="database" path="RKStorage${end}" />`),
    );
  }
});

test("Android has room for progress, in the database that is backed up, and draws edge to edge", () => {
  const properties = read("android/gradle.properties");
  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  expect(properties).not.toContain("AsyncStorage_useNextStorage");
  expect(properties).toMatch(/^edgeToEdgeEnabled=true$/m);
});
