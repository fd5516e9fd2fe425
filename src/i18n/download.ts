import { defineMessages } from ".";

function formatSize(bytes: number, decimalMark: string): string {
  const [amount, unit] = bytes >= 999_500_000 ? [bytes / 1e9, "GB"] : [bytes / 1e6, "MB"];
  return `${amount.toFixed(amount < 10 ? 1 : 0).replace(".", decimalMark)} ${unit}`;
}

const enSize = (bytes: number): string => formatSize(bytes, ".");
const ptSize = (bytes: number): string => formatSize(bytes, ",");

export const downloadMessages = defineMessages({
  en: {
    title: "Map download",
    pitch: "With the map on this device, search, routes and voice guidance work with no signal.",
    packageName: "Brazil map",
    area: "Covers",
    version: "Version",
    size: "Size",
    freeSpace: "Free space",
    bytes: enSize,
    download: "Download",
    pause: "Pause",
    resume: "Resume",
    discard: "Cancel download",
    proceed: "Continue",
    progress: "Download progress",
    progressOf: (done: number, total: number) => `${enSize(done)} of ${enSize(total)}`,
    paused: "Paused",
    checking: "Looking for the map…",
    installed: "The map is installed and up to date.",
    waitingForTrip: "The new map takes over when this trip ends.",
    lowSpace: (needed: number, missing: number) =>
      `Not enough space: ${enSize(needed)} needed. Free up ${enSize(missing)} on this device.`,
    faults: {
      connection: "The map server cannot be reached. Check your connection.",
      server: "The map server is not working right now. Try again later.",
      checksum: "The map arrived damaged, so it was not installed.",
      storage: "The map could not be stored. Free some space on this device.",
      needsNewerApp: "The latest map needs a newer version of the app. Update the app.",
      unreadable: "The map could not be opened. Download it again.",
    },
  },
  "pt-BR": {
    title: "Download do mapa",
    pitch: "Com o mapa neste aparelho, a busca, as rotas e a voz funcionam sem sinal.",
    packageName: "Mapa do Brasil",
    area: "Cobertura",
    version: "Versão",
    size: "Tamanho",
    freeSpace: "Espaço livre",
    bytes: ptSize,
    download: "Baixar",
    pause: "Pausar",
    resume: "Retomar",
    discard: "Cancelar download",
    proceed: "Continuar",
    progress: "Andamento do download",
    progressOf: (done: number, total: number) => `${ptSize(done)} de ${ptSize(total)}`,
    paused: "Pausado",
    checking: "Procurando o mapa…",
    installed: "O mapa está instalado e atualizado.",
    waitingForTrip: "O novo mapa entra em uso quando esta viagem terminar.",
    lowSpace: (needed: number, missing: number) =>
      `Espaço insuficiente: são necessários ${ptSize(needed)}. Libere ${ptSize(missing)} neste aparelho.`,
    faults: {
      connection: "Sem acesso ao servidor de mapas. Verifique sua conexão.",
      server: "O servidor de mapas está fora do ar. Tente mais tarde.",
      checksum: "O mapa chegou com defeito e não foi instalado.",
      storage: "Não foi possível gravar o mapa. Libere espaço neste aparelho.",
      needsNewerApp: "O mapa mais recente exige uma versão mais nova do app. Atualize o app.",
      unreadable: "Não foi possível abrir o mapa. Baixe-o de novo.",
    },
  },
});
