module.exports = {
  plugins: [
    [
      "expo-location",
      {
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
  // Android crashes on scheduling the location task's job without RECEIVE_BOOT_COMPLETED.
  androidPermissions: ["android.permission.RECEIVE_BOOT_COMPLETED", "android.permission.POST_NOTIFICATIONS"],
};
