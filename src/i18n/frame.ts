import { defineMessages } from ".";

export const frameMessages = defineMessages({
  en: {
    tabs: { index: "Map", saved: "Saved", store: "Store", settings: "Settings" },
    saveFailed: "Your latest changes could not be saved. Free some space on this device.",
    crashTitle: "Something went wrong",
    crashBody: "Your map and saved places are safe.",
    otherTabTitle: "Turn By Turn is open in another tab",
    otherTabBody: "Only one tab can use the stored map. Close the other tab, and this one will start.",
    notFoundTitle: "This page does not exist",
    openMap: "Open the map",
  },
  "pt-BR": {
    tabs: { index: "Mapa", saved: "Salvos", store: "Loja", settings: "Ajustes" },
    saveFailed: "Não foi possível salvar as últimas alterações. Libere espaço neste aparelho.",
    crashTitle: "Algo deu errado",
    crashBody: "Seu mapa e seus lugares salvos estão a salvo.",
    otherTabTitle: "O Turn By Turn está aberto em outra aba",
    otherTabBody: "Só uma aba pode usar o mapa salvo. Feche a outra aba, e esta abrirá sozinha.",
    notFoundTitle: "Esta página não existe",
    openMap: "Abrir o mapa",
  },
});
