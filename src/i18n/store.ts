import { defineMessages } from ".";

export const storeMessages = defineMessages({
  en: {
    title: "Store",
    products: { traffic: "Traffic", speedCameras: "Speed cameras" },
    term: "(1 month)",
    pitches: {
      traffic: "Routes around hold-ups, and arrival times that count them.",
      speedCameras:
        "A spoken warning 500 m before each camera. Once your route is planned, it works offline.",
    },
    states: { none: "Not subscribed", active: "Active", expired: "Expired", pending: "Pending" },
    endsOn: (day: string) => `Ends on ${day}`,
    endedOn: (day: string) => `Ended on ${day}`,
    pendingNote: "Starts as soon as the server confirms it",
    buy: "Buy",
    renew: "Renew",
    confirm: "Confirm purchase",
    signInToBuy: "Sign in to buy",
    restore: "Restore purchases",
    restored: (count: number) =>
      count === 0
        ? "No active purchases to restore"
        : `Restored ${count} ${count === 1 ? "subscription" : "subscriptions"}`,
    standIn: "Test purchases: billing is a stand-in, and nothing is charged.",
    samples: "The traffic here includes made-up sample incidents.",
    mapTooOld: "Update your map in Settings to get traffic again.",
  },
  "pt-BR": {
    title: "Loja",
    products: { traffic: "Trânsito", speedCameras: "Radares" },
    term: "(1 mês)",
    pitches: {
      traffic: "Desvie dos congestionamentos e veja o atraso na hora de chegada.",
      speedCameras: "Aviso por voz 500 m antes de cada radar. Com a rota traçada, funciona sem internet.",
    },
    states: { none: "Sem assinatura", active: "Ativa", expired: "Expirada", pending: "Pendente" },
    endsOn: (day: string) => `Vale até ${day}`,
    endedOn: (day: string) => `Terminou em ${day}`,
    pendingNote: "Começa assim que o servidor confirmar",
    buy: "Comprar",
    renew: "Renovar",
    confirm: "Confirmar compra",
    signInToBuy: "Entre para comprar",
    restore: "Restaurar compras",
    restored: (count: number) =>
      count === 0
        ? "Nenhuma compra ativa para restaurar"
        : `${count} ${count === 1 ? "assinatura restaurada" : "assinaturas restauradas"}`,
    standIn: "Compras de teste: a cobrança é simulada e nada é debitado.",
    samples: "O trânsito aqui inclui ocorrências fictícias, de exemplo.",
    mapTooOld: "Atualize o mapa nos Ajustes para voltar a receber o trânsito.",
  },
});
