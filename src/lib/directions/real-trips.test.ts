import { readdirSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { compiledExtract, describeWithShared, sharedPath } from "../../../mapmaker/testing";
import { openMapEngine } from "../engine/map-engine";
import { finishWork } from "../map-package/work";
import { maneuverPrompt } from "./prompts";
import { NOON_MS, PORTUGUESE } from "./testing/drawn-routes";

/** Every word that a pt-BR prompt may have, apart from names. */
const PORTUGUESE_WORDS = new Set(
  `a à ao as balsa chegará continuar curva da de depois destino direita do duas e em entrar entre esquerda
  estará faça faixa faixas fazer fechada fica frente leste levemente logo mantenha-se manter meio metros na nas no
  nordeste noroeste norte o oeste para pegar pegue primeira principal quarta quatro quinta retorno próxima rotatória
  saia saída se seguir segunda sétima oitava seu sexta siga sudeste sudoeste sul terceira três use via virar vire
  novo possível quando uma você`.split(/\s+/),
);

const LEFT_TO_THE_VOICE = {
  "a digit": /\d/,
  "a sign or stop": /[^\p{L} ,'’-]/u,
  "capitals, as in a code or Roman numeral": /(?<!\p{L})(?!BR(?!\p{L}))\p{Lu}+(?!\p{L}|['’])/u,
  "a word with no vowel": /(?<!\S)(?!BR)[b-df-hj-np-tv-xz]+(?![^\s,])/i,
  "an abbreviation": /(?<!\S)(Av|Trav|Rod|Estr|Pça|Prof|Eng|Cel|Sta|Sto|Sra|Dra|Pres)(?!\S)/i,
  "a description for a name": / (n[ao]|pel[ao]|para [ao]) (Retorno|Acesso(,|$| a ))/,
};

function promptsOf({ maneuvers }, wording) {
  return maneuvers.flatMap((maneuver, index) => [
    maneuverPrompt({ maneuver }, wording),
    maneuverPrompt({ maneuver, distanceM: 300, then: maneuvers[index + 1] }, wording),
  ]);
}

async function routesOn(name) {
  const engine = openMapEngine((await compiledExtract(name, ["roads"])).database);
  const lines = readFileSync(sharedPath("trips", `${name}.jsonl`), "utf8")
    .trim()
    .split("\n");
  return lines.flatMap((line) => {
    const trip = JSON.parse(line);
    const [from, to] = [trip.from, trip.to].map(([lat, lon]) => ({ lat, lon }));
    return finishWork(engine.route({ from, to, departAtMs: NOON_MS, wording: PORTUGUESE })).route ?? [];
  });
}

function isWellFormed({ maneuvers, distanceM }) {
  return (
    maneuvers[0].type === "depart" &&
    maneuvers.at(-1).atDistanceM === distanceM &&
    maneuvers.every(({ atDistanceM }, i) => atDistanceM >= (maneuvers[i - 1]?.endDistanceM ?? 0) - 0.01) &&
    maneuvers.every(({ lanes }) => !lanes || lanes.some(({ recommended }) => recommended))
  );
}

describeWithShared("prompts for all the real trips", () => {
  const names = readdirSync(sharedPath("trips")).map((file) => file.replace(".jsonl", ""));

  it.each(names)("on %s are Portuguese, spelled out, and nameless on request", async (name) => {
    const routes = await routesOn(name);
    expect(routes.length).toBeGreaterThan(100);
    expect(routes.filter((route) => !isWellFormed(route)).length).toBe(0);

    const named = [...new Set(routes.flatMap((route) => promptsOf(route, PORTUGUESE)))];
    const bodies = named.map((prompt) => prompt.replace(/^Em 300 metros, |\.$/g, ""));
    for (const [fault, pattern] of Object.entries(LEFT_TO_THE_VOICE)) {
      expect(
        bodies.filter((body) => pattern.test(body)),
        fault,
      ).toEqual([]);
    }

    const nameless = routes.flatMap((route) => {
      // An exit's number is no name, and is spelled in words of its own.
      const maneuvers = route.maneuvers.map((each) => ({
        ...each,
        sign: each.sign && { ...each.sign, exitRef: undefined },
      }));
      return promptsOf({ maneuvers }, { ...PORTUGUESE, streetNamesOn: false });
    });
    const words = new Set(nameless.flatMap((prompt) => prompt.toLowerCase().match(/[\p{L}-]+/gu)));
    expect([...words].filter((word) => !PORTUGUESE_WORDS.has(word))).toEqual([]);
  });
});
