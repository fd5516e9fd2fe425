/** Why iOS asks, by the keys of Info.plist. The config plugins keep a text that is already there. */
const REASONS = [
  {
    keys: ["LocationWhenInUse"],
    "pt-BR": "Sua localização mostra onde você está no mapa e guia você até o destino.",
    en: "Your location shows where you are on the map and guides you to your destination.",
  },
  {
    keys: ["LocationAlways", "LocationAlwaysAndWhenInUse"],
    "pt-BR":
      "Sua localização mantém a navegação por voz funcionando com outros apps abertos ou com a tela bloqueada.",
    en: "Your location keeps voice guidance going while you use other apps or the screen is locked.",
  },
  {
    keys: ["Contacts"],
    "pt-BR": "Permite usar o endereço de um contato como destino.",
    en: "Lets you use a contact's address as a destination.",
  },
  {
    keys: ["Calendars", "CalendarsFullAccess"],
    "pt-BR": "Permite usar o local de um evento como destino.",
    en: "Lets you use an event's location as a destination.",
  },
  {
    keys: ["PhotoLibrary"],
    "pt-BR": "Permite usar como destino o local onde uma foto foi tirada.",
    en: "Lets you use the place where a photo was taken as a destination.",
  },
  {
    keys: ["LocalNetwork"],
    "pt-BR": "Permite baixar o mapa de um servidor na sua rede local.",
    en: "Lets you download the map from a server on your local network.",
  },
  // Never asked for. App Store Connect refuses a build without it, because expo-location links CoreMotion.
  {
    keys: ["Motion"],
    "pt-BR": "O app não usa seus dados de movimento.",
    en: "The app does not use your motion data.",
  },
];

exports.permissionTexts = (language) =>
  Object.fromEntries(
    REASONS.flatMap((reason) => reason.keys.map((key) => [`NS${key}UsageDescription`, reason[language]])),
  );
