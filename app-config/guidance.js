const IN_BACKGROUND =
  "Sua localização mantém a navegação por voz funcionando com outros apps abertos ou com a tela bloqueada.";

module.exports = {
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Sua localização mostra onde você está no mapa e guia você até o destino.",
        locationAlwaysAndWhenInUsePermission: IN_BACKGROUND,
        locationAlwaysPermission: IN_BACKGROUND,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
  // Android crashes on scheduling the location task's job without RECEIVE_BOOT_COMPLETED.
  androidPermissions: ["android.permission.RECEIVE_BOOT_COMPLETED", "android.permission.POST_NOTIFICATIONS"],
  intentFilters: [],
  infoPlist: {},
};
