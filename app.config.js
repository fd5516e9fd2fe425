const { withCleartextBackend } = require("./app-config/cleartext");
const guidance = require("./app-config/guidance");
const imports = require("./app-config/imports");
const { permissionTexts } = require("./app-config/permission-texts");
const { version } = require("./package.json");

const LANGUAGES = ["pt-BR", "en"];
const APP_ID = "app.turnbyturn";
const NIGHT = "#0c0a09";

module.exports = withCleartextBackend({
  name: "Turn By Turn",
  slug: "turnbyturn",
  scheme: "turnbyturn",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionTexts(language) }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: LANGUAGES[0],
      ITSAppUsesNonExemptEncryption: false,
      // For speech with the screen locked. The plugins add the other modes.
      UIBackgroundModes: ["audio"],
      ...permissionTexts(LANGUAGES[0]),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NIGHT,
    },
    permissions: guidance.androidPermissions,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      ...imports.blockedPermissions,
    ],
    intentFilters: imports.intentFilters,
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: NIGHT },
  plugins: [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-splash-screen", { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: NIGHT }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    "@maplibre/maplibre-react-native",
    "expo-background-task",
    ["expo-secure-store", { faceIDPermission: false }],
    ...guidance.plugins,
    ...imports.plugins,
  ],
});
