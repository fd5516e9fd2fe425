import { defineMessages } from ".";

export const tripMessages = defineMessages({
  en: {
    pointOnMap: "a point on the map",
    notificationTitle: "Guidance is on",
    notificationBody: (place: string) => `Driving to ${place}`,
    resumeTitle: "Resume your trip?",
    resumeBody: (place: string) => `You were driving to ${place} when the app closed.`,
    resume: "Resume",
    discard: "End trip",
    batteryTitle: "Guidance uses a lot of battery",
    batteryBody:
      "GPS stays on behind other apps and with the screen locked, until the trip ends. Charge your phone on long drives.",
    noVoiceTitle: "No English voice on this device",
    noVoiceBody:
      "Prompts may be silent or hard to follow. Install an English voice in the system's text-to-speech settings.",
    understood: "Got it",
  },
  "pt-BR": {
    pointOnMap: "um ponto do mapa",
    notificationTitle: "Navegação ativa",
    notificationBody: (place: string) => `Destino: ${place}`,
    resumeTitle: "Retomar a viagem?",
    resumeBody: (place: string) => `O app fechou durante a viagem. Seu destino era: ${place}.`,
    resume: "Retomar",
    discard: "Encerrar viagem",
    batteryTitle: "A navegação gasta muita bateria",
    batteryBody:
      "O GPS continua ligado com outros apps abertos e com a tela bloqueada, até o fim da viagem. Carregue o celular em viagens longas.",
    noVoiceTitle: "Este aparelho não tem voz em português",
    noVoiceBody:
      "As instruções podem ficar mudas ou difíceis de entender. Instale a voz Português (Brasil) nas configurações de texto em voz do sistema.",
    understood: "Entendi",
  },
});
