import { defineMessages } from ".";

export const permissionMessages = defineMessages({
  en: {
    whileUsing: {
      title: "Use your location",
      body: "Guidance needs GPS to know where you are on the road.",
      action: "Allow location",
    },
    always: {
      title: "Keep guiding in the background",
      body: "Choose to always allow location, so that the voice goes on while you use other apps or lock the screen.",
      action: "Allow always",
    },
    battery: "GPS in the background uses a lot of battery. Charge your phone on long drives.",
    denied: "Location is off for this app. Guidance needs it.",
    deniedInBrowser: "Allow location for this site from the icon beside the address bar.",
    switchedOff: "This device's location is switched off. Guidance needs it.",
    undetermined: "Guidance needs your location.",
    allow: "Allow",
    approximate: "Your location is approximate. Guidance needs the precise one.",
  },
  "pt-BR": {
    whileUsing: {
      title: "Usar sua localização",
      body: "A navegação precisa do GPS para saber onde você está na via.",
      action: "Permitir localização",
    },
    always: {
      title: "Continuar guiando em segundo plano",
      body: "Permita a localização o tempo todo, para a voz continuar enquanto você usa outros apps ou bloqueia a tela.",
      action: "Permitir sempre",
    },
    battery: "O GPS em segundo plano gasta muita bateria. Carregue o celular em viagens longas.",
    denied: "A localização está desativada para este app. A navegação precisa dela.",
    deniedInBrowser: "Permita a localização para este site no ícone ao lado da barra de endereço.",
    switchedOff: "A localização deste aparelho está desligada. A navegação precisa dela.",
    undetermined: "A navegação precisa da sua localização.",
    allow: "Permitir",
    approximate: "Sua localização é aproximada. A navegação exige a localização exata.",
  },
});
