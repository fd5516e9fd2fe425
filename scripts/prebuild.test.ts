import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, expect, it } from "vitest";
import { temporaryFolder } from "../mapmaker/testing";
import { devDependencies } from "../package.json";
import { EXPO_ENV, runNode, tool } from "./run";

const { readAndroidManifestAsync } = AndroidConfig.Manifest;
const project = temporaryFolder();
let manifest, infoPlist;

beforeAll(async () => {
  for (const name of ["package.json", "app.config.js", "app-config", "assets", "modules"]) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  const env = { ...EXPO_ENV, CI: "1", EXPO_PUBLIC_BACKEND_URL: "" };
  const { isSuccess, output } = await runNode([tool("expo"), "prebuild", project, "--no-install"], { env });
  expect(isSuccess, output).toBe(true);
  ({ manifest } = await readAndroidManifestAsync(join(project, "android/app/src/main/AndroidManifest.xml")));
  infoPlist = (plist.default ?? plist).parse(
    readFileSync(join(project, "ios/TurnByTurn/Info.plist"), "utf8"),
  );
});

it("asks Android for only what the app uses, counting what the libraries merge in", async () => {
  const libraryFiles = [
    ...Object.keys(devDependencies).map((name) => `node_modules/${name}`),
    "modules/drive-support",
  ]
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const libraries = await Promise.all(
    libraryFiles.map(async (file) => (await readAndroidManifestAsync(file)).manifest),
  );
  const entries = [manifest, ...libraries].flatMap((each) => each["uses-permission"] ?? []).map(({ $ }) => $);
  const permissions = new Set(entries.map((entry) => entry["android:name"]));
  for (const entry of entries)
    if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
  expect([...permissions].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_MEDIA_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "READ_CONTACTS",
    "RECEIVE_BOOT_COMPLETED",
    "WAKE_LOCK",
  ]);
});

it("has its own icon and splash, and an icon for the guidance notification", () => {
  const metaData = manifest.application[0]["meta-data"].map(({ $ }) => $);
  expect(metaData).toContainEqual({
    "android:name": "expo.modules.location.foreground_service_icon",
    "android:resource": "@drawable/location_foreground_service_icon",
  });
  const missing = [
    "android/app/src/main/res/drawable-xxhdpi/location_foreground_service_icon.png",
    "android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png",
    "android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp",
    "ios/TurnByTurn/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
    "ios/TurnByTurn/Images.xcassets/SplashScreenLogo.imageset/image@3x.png",
  ].filter((file) => !existsSync(join(project, file)));
  expect(missing).toEqual([]);
});

it("opens only its own links, map links and shared text on Android", () => {
  const filters = manifest.application[0].activity[0]["intent-filter"];
  const handled = filters.flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(" ")));
  expect(handled).toEqual([
    "turnbyturn",
    "geo",
    "google.navigation",
    "https maps.google.com",
    "https www.google.com /maps",
    "https www.google.com.br /maps",
    "https maps.apple.com",
    "https waze.com /ul",
    "https www.waze.com /ul",
    "text/plain",
  ]);
});

it("opens only its own links on iOS", () => {
  const schemes = infoPlist.CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes);
  expect(schemes).toEqual(["turnbyturn", "app.turnbyturn"]);
});

it("allows no plain HTTP beyond the local network, and keeps the map out of Android's backups", () => {
  const application = manifest.application[0].$;
  expect(application["android:usesCleartextTraffic"]).toBeUndefined();
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  // These rules back up shared preferences and no files.
  expect(application["android:dataExtractionRules"]).toBe("@xml/secure_store_data_extraction_rules");
});

it("explains each iOS permission in Portuguese and English, and asks for no other", () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(texts.map(([key]) => key.slice(2, -"UsageDescription".length)).sort()).toEqual([
    "Calendars",
    "CalendarsFullAccess",
    "Contacts",
    "LocalNetwork",
    "LocationAlways",
    "LocationAlwaysAndWhenInUse",
    "LocationWhenInUse",
    "Motion",
    "PhotoLibrary",
  ]);
  for (const [, text] of texts) expect(text).toMatch(/^(Permite|Sua localização|O app) /);
  const stringsIn = (language) =>
    readFileSync(join(project, `ios/TurnByTurn/Supporting/${language}.lproj/InfoPlist.strings`), "utf8");
  for (const [key, text] of texts) {
    expect(stringsIn("pt-BR")).toMatch(new RegExp(`${key}"? = "${text}";`));
    expect(stringsIn("en")).toMatch(new RegExp(`${key}"? = "(Lets you|Your location|The app) `));
  }
});

it("guides, speaks and fetches daily changes in the background on iOS", () => {
  expect([...infoPlist.UIBackgroundModes].sort()).toEqual(["audio", "fetch", "location", "processing"]);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    "com.expo.modules.backgroundtask.processing",
  ]);
});

it("turns to both orientations", () => {
  expect(manifest.application[0].activity[0].$["android:screenOrientation"]).toBe("unspecified");
  expect(infoPlist.UISupportedInterfaceOrientations).toContain("UIInterfaceOrientationLandscapeLeft");
});
