import { type DistanceUnit, formatNumber, type RoundedDistance } from "../formats";
import type { Maneuver } from "../route";
import { cardinalWords, ordinalWords } from "../speech/number-words";
import { isMasculineName } from "../speech/street-types";
import {
  compassPoint,
  type Labels,
  type Phrasebook,
  ferryName,
  isOnTheSpot,
  retornoSide,
  type Side,
  sideOf,
} from "./phrasebook";

const SIDES = { left: "esquerda", right: "direita" };
const COMPASS = ["norte", "nordeste", "leste", "sudeste", "sul", "sudoeste", "oeste", "noroeste"];
const UNITS: Record<DistanceUnit, string> = { m: "metro", km: "quilômetro", ft: "pé", mi: "milha" };
const CONTRACTIONS = {
  em: ["na", "no"],
  por: ["pela", "pelo"],
  para: ["para a", "para o"],
  pegar: ["para pegar a", "para pegar o"],
};
const INFINITIVES: Record<string, string> = {
  vire: "virar",
  faça: "fazer",
  pegue: "pegar",
  siga: "seguir",
  entre: "entrar",
};

function ahead(distance?: string): string {
  return distance ? `em ${distance}` : "à frente";
}

function toSide(side?: Side): string {
  return side ? ` à ${SIDES[side]}` : "";
}

/** " na Rua Augusta", " pelo Viaduto do Chá, sentido Centro". */
function where(preposition: keyof typeof CONTRACTIONS, { street, towards }: Labels): string {
  const road = street ? ` ${CONTRACTIONS[preposition][isMasculineName(street) ? 1 : 0]} ${street}` : "";
  return towards ? `${road}, sentido ${towards}` : road;
}

/** Where a turn leads. */
function onward({ staysOnRoad }: Maneuver, labels: Labels): string {
  return (staysOnRoad && labels.street ? " para continuar" : "") + where("em", labels);
}

function turn(maneuver: Maneuver, side: Side, labels: Labels): string {
  const verb = { slight: "vire levemente", normal: "vire", sharp: "faça uma curva fechada" };
  return verb[maneuver.sharpness ?? "normal"] + toSide(side) + onward(maneuver, labels);
}

function action(maneuver: Maneuver, labels: Labels, isAhead: boolean): string {
  const side = sideOf(maneuver);
  switch (maneuver.type) {
    case "depart":
      return `siga para o ${COMPASS[compassPoint(maneuver.bearingDeg)]}${where("por", labels)}`;
    case "turnLeft":
      return turn(maneuver, "left", labels);
    case "turnRight":
      return turn(maneuver, "right", labels);
    case "keep":
      if (!side) return `siga em frente${where("por", labels)}`;
      return `mantenha-se${toSide(side)}${where(maneuver.staysOnRoad ? "em" : "pegar", labels)}`;
    case "exit": {
      const exit = `pegue a saída${labels.exitRef ? ` ${labels.exitRef}` : ""}${toSide(side)}`;
      return exit + (maneuver.staysOnRoad ? onward(maneuver, labels) : where("para", labels));
    }
    case "merge":
      return `entre${where("em", { ...labels, street: labels.street ?? "via principal" })}`;
    case "uturn":
      return `faça o retorno${toSide(retornoSide(maneuver))}${where("em", labels)}${isOnTheSpot(maneuver) ? " quando possível" : ""}`;
    case "roundabout":
      if (maneuver.startsInside) return `saia da rotatória${where("por", labels)}`;
      if (!maneuver.exitNumber) return "entre na rotatória";
      return `na rotatória, pegue a ${ordinalWords(maneuver.exitNumber, true)} saída${where("para", labels)}`;
    case "ferry":
      return `pegue a balsa${ferryName(labels)}`;
    case "arrive":
      if (side) return `seu destino ${isAhead ? "estará" : "fica"}${toSide(side)}`;
      return isAhead ? "você chegará ao destino" : "seu destino fica logo à frente";
  }
}

/** The plural starts at two: "1,5 quilômetro". Milhas are feminine, which a voice can't tell from digits, nor "1.000" from a decimal. */
function distanceWords({ amount, unit }: RoundedDistance): string {
  if (unit === "mi" && amount === 0.5) return "meia milha";
  const isInWords = Number.isInteger(amount) && (unit === "mi" || amount >= 1000);
  const count = isInWords ? cardinalWords(amount, unit === "mi") : formatNumber(amount, "pt-BR");
  return `${count} ${UNITS[unit]}${amount < 2 ? "" : "s"}`;
}

export const PORTUGUESE: Phrasebook = {
  action,
  withLanes({ position, count, skipped }, instruction) {
    const one = skipped > 0 ? `a ${ordinalWords(skipped + 1, true)} faixa` : "a faixa";
    const lanes = count === 1 ? one : `as ${cardinalWords(count, true)} faixas`;
    const place = position === "middle" ? "do meio" : `da ${SIDES[position]}`;
    // The lanes already say the side.
    const side = position === "middle" || skipped > 0 ? undefined : toSide(position);
    if (side && instruction.startsWith(`mantenha-se${side}`))
      return instruction.replace(side, ` n${lanes} ${place}`);
    if (instruction.startsWith("mantenha-se")) return `use ${lanes} ${place} e ${instruction}`;
    const goal = instruction.replace(/^\S+/, (verb) => INFINITIVES[verb]);
    return `use ${lanes} ${place} para ${side && goal.startsWith("pegar") ? goal.replace(side, "") : goal}`;
  },
  inDistance: (distance, rest) => `em ${distance}, ${rest}`,
  andThen: (first, second) => `${first} e depois${second.startsWith("na ") ? "," : ""} ${second}`,
  again: (action) => `${action} de novo`,
  atNextRoundabout: (action) => action.replace("na rotatória", "na próxima rotatória"),
  distance: distanceWords,
  fixed: {
    rerouting: "recalculando a rota",
    noRoute: "não foi possível encontrar uma nova rota",
    gpsLost: "sinal de GPS perdido",
    gpsBack: "sinal de GPS recuperado",
  },
  hazard: (kind, distance) => `${kind === "tollBooth" ? "pedágio" : "lombada"} ${ahead(distance)}`,
  camera: (distance, limit, units) =>
    `radar ${ahead(distance)}${limit ? `, limite de ${limit} ${UNITS[units]}s por hora` : ""}`,
  longStretch: (distance, street) => `continue${where("em", { street })} por ${distance}`,
  arrived: (side, walk) =>
    walk
      ? `você chegou ao fim da rota. Seu destino fica a ${walk} a pé${side ? `,${toSide(side)}` : ""}`
      : `você chegou ao seu destino${side ? `,${toSide(side)}` : ""}`,
};
