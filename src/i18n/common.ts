import { defineMessages } from ".";

export const commonMessages = defineMessages({
  en: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    notNow: "Not now",
    tryAgain: "Try again",
    settings: "Settings",
    needsMap: "Download the Brazil map to start",
  },
  "pt-BR": {
    back: "Voltar",
    cancel: "Cancelar",
    close: "Fechar",
    notNow: "Agora não",
    tryAgain: "Tentar de novo",
    settings: "Ajustes",
    needsMap: "Baixe o mapa do Brasil para começar",
  },
});
