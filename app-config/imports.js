// Since Android 12 a web link opens here only once the user has turned it on in the app's settings.
const MAP_SITES = [
  { host: "maps.google.com" },
  { host: "www.google.com", pathPrefix: "/maps" },
  { host: "www.google.com.br", pathPrefix: "/maps" },
  { host: "maps.apple.com" },
  { host: "waze.com", pathPrefix: "/ul" },
  { host: "www.waze.com", pathPrefix: "/ul" },
];

const opens = (data) => ({ action: "VIEW", category: ["DEFAULT", "BROWSABLE"], data });

module.exports = {
  plugins: [
    "expo-contacts",
    ["expo-calendar", { remindersPermission: false }],
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    [
      "expo-media-library",
      { savePhotosPermission: false, isAccessMediaLocationEnabled: true, granularPermissions: [] },
    ],
    [
      "expo-sharing",
      {
        ios: { enabled: true, activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 } },
        android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
      },
    ],
  ],
  // The plugins add these, but the app only reads contacts and events, and sees only the photo that is picked.
  blockedPermissions: [
    "android.permission.WRITE_CONTACTS",
    "android.permission.WRITE_CALENDAR",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  ],
  // One filter a site: Android combines every host and path of a filter with every other.
  intentFilters: [
    opens([{ scheme: "geo" }, { scheme: "google.navigation" }]),
    ...MAP_SITES.map((site) => opens([{ scheme: "https", ...site }])),
  ],
};
