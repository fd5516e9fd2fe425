const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Debug builds may always use plain HTTP. A release build may only when its backend is set to an
 * http:// address. iOS allows it on the local network alone, in both.
 */
exports.withCleartextBackend = (config) => {
  if (!process.env.EXPO_PUBLIC_BACKEND_URL?.startsWith("http://")) return config;
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:usesCleartextTraffic"] = "true";
    return mod;
  });
};
