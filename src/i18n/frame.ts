import { defineMessages } from ".";

export const frameMessages = defineMessages({
  en: {
    tabs: { index: "Map", saved: "Saved", store: "Store", settings: "Settings" },
    saveFailed: "Your latest changes could not be saved. Free some space on this device.",
    crashTitle: "Something went wrong",
    crashBody: "Your map and saved places are safe.",
    otherTab: {
      title: "Turn By Turn is open in another tab",
      body: "Only one tab can use the stored map. Close the other tab, and this one will start.",
    },
    noStorage: {
      title: "This browser window cannot store a map",
      body: "Open the app through localhost or HTTPS, in a window that is not private.",
    },
    notFoundTitle: "This page does not exist",
    openMap: "Open the map",
  },
  "pt-BR": {
    tabs: { index: "Mapa", saved: "Salvos", store: "Loja", settings: "Ajustes" },
    saveFailed: "Não foi possível salvar as últimas alterações. Libere espaço neste aparelho.",
    crashTitle: "Algo deu errado",
    crashBody: "Seu mapa e seus lugares continuam guardados.",
    otherTab: {
      title: "O Turn By Turn está aberto em outra aba",
      body: "Só uma aba pode usar o mapa salvo. Feche a outra aba, e esta abrirá sozinha.",
    },
    noStorage: {
      title: "Esta janela do navegador não pode guardar um mapa",
      body: "Abra o app por localhost ou HTTPS, em uma janela que não seja anônima.",
    },
    notFoundTitle: "Esta página não existe",
    openMap: "Abrir o mapa",
  },
});
