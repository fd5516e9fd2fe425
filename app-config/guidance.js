module.exports = {
  plugins: [
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // Android draws only its outline, so the launcher's icon would be a blank blob.
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
  ],
  // Android crashes on scheduling the location task's job without RECEIVE_BOOT_COMPLETED.
  androidPermissions: ["android.permission.RECEIVE_BOOT_COMPLETED", "android.permission.POST_NOTIFICATIONS"],
};
