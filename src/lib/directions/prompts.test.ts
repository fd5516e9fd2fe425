import { describe, expect, it } from "vitest";
import { maneuverPrompt, maneuverText, noticePrompt, speakingTimeS } from "./prompts";

const PT = { language: "pt-BR", units: "km", streetNamesOn: true };
const EN = { ...PT, language: "en" };

const maneuverOf = (fields) => ({ atDistanceM: 500, endDistanceM: 500, turnAngleDeg: 0, ...fields });
const left = maneuverOf({ type: "turnLeft", side: "left", streetName: "Av. Dr. Arnaldo" });
const exit = maneuverOf({
  type: "exit",
  side: "right",
  streetName: "BR-116",
  sign: { exitRef: "23A", roadRefs: ["BR-116"], towards: ["Curitiba", "Registro", "Itu"] },
});
const roundabout = maneuverOf({ type: "roundabout", exitNumber: 2, streetName: "Viaduto do Chá" });
const lanesOf = (marks) => [...marks].map((mark) => ({ directions: ["left"], recommended: mark === "x" }));

describe("a maneuver's prompt", () => {
  it.each([
    [left, "vire à esquerda na Avenida Doutor Arnaldo", "turn left onto Avenida Doutor Arnaldo"],
    [
      { type: "turnRight", sharpness: "slight", streetName: "Largo da Batata" },
      "vire levemente à direita no Largo da Batata",
      "bear right onto Largo da Batata",
    ],
    [
      { type: "turnRight", streetName: "Rua Augusta", staysOnRoad: true },
      "vire à direita para continuar na Rua Augusta",
      "turn right to stay on Rua Augusta",
    ],
    [
      { type: "keep", side: "left", streetName: "Túnel Rebouças" },
      "mantenha-se à esquerda para pegar o Túnel Rebouças",
      "keep left onto Túnel Rebouças",
    ],
    [
      exit,
      "pegue a saída vinte e três á à direita para a BR cento e dezesseis, sentido Curitiba",
      "take exit 23 A on the right onto B R 116 toward Curitiba",
    ],
    [
      roundabout,
      "na rotatória, pegue a segunda saída para o Viaduto do Chá",
      "at the roundabout, take the second exit onto Viaduto do Chá",
    ],
    [{ type: "uturn", side: "left" }, "faça o retorno", "make a U-turn"],
    [{ type: "merge", side: "left" }, "entre na via principal", "merge onto the main road"],
    [{ type: "ferry", streetName: "Balsa Guaratuba" }, "pegue a balsa Guaratuba", "take the Guaratuba ferry"],
    [
      { type: "arrive", side: "right" },
      "seu destino estará à direita",
      "your destination will be on the right",
    ],
  ])("starts with the distance, in both languages: %#", (fields, portuguese, english) => {
    const request = { maneuver: maneuverOf(fields), distanceM: 300 };
    expect(maneuverPrompt(request, PT)).toBe(`Em 300 metros, ${portuguese}.`);
    expect(maneuverPrompt(request, EN)).toBe(`In 300 meters, ${english}.`);
  });

  it("says leste, not este", () => {
    const maneuver = maneuverOf({ type: "depart", bearingDeg: 95, streetName: "Rua Augusta" });
    expect(maneuverPrompt({ maneuver }, PT)).toBe("Siga para o leste pela Rua Augusta.");
  });

  it.each([
    [1000, PT, "Em 1 quilômetro,"],
    [1500, PT, "Em 1,5 quilômetro,"],
    [2000, PT, "Em 2 quilômetros,"],
    [800, { ...EN, units: "mi" }, "In half a mile,"],
    [50, { ...EN, units: "mi" }, "In 150 feet,"],
    [300, { ...EN, units: "mi" }, "In 1,000 feet,"],
    [300, { ...PT, units: "mi" }, "Em mil pés,"],
    [3200, { ...PT, units: "mi" }, "Em duas milhas,"],
  ])("agrees in number at %i m", (distanceM, wording, start) => {
    expect(maneuverPrompt({ maneuver: left, distanceM }, wording).slice(0, start.length)).toBe(start);
  });

  it("chains a second maneuver, without its name", () => {
    expect(maneuverPrompt({ maneuver: roundabout, then: left }, PT)).toBe(
      "Na rotatória, pegue a segunda saída para o Viaduto do Chá e depois vire à esquerda.",
    );
    expect(maneuverPrompt({ maneuver: left, then: roundabout, isBrief: true }, PT)).toBe(
      "Vire à esquerda e depois, na rotatória, pegue a segunda saída.",
    );
  });

  it("says again for a second maneuver like the first", () => {
    expect(maneuverPrompt({ maneuver: left, then: left, isBrief: true }, PT)).toBe(
      "Vire à esquerda e depois vire à esquerda de novo.",
    );
  });

  it("tells a second roundabout from the first", () => {
    const request = { maneuver: roundabout, then: roundabout, isBrief: true };
    expect([PT, EN].map((wording) => maneuverPrompt(request, wording))).toEqual([
      "Na rotatória, pegue a segunda saída e depois, na próxima rotatória, pegue a segunda saída.",
      "At the roundabout, take the second exit, then at the next roundabout, take the second exit.",
    ]);
  });

  it("leaves the moment of a U-turn on the spot to the driver", () => {
    const maneuver = maneuverOf({ type: "uturn", side: "left", atDistanceM: 0, endDistanceM: 0 });
    expect([PT, EN].map((wording) => maneuverPrompt({ maneuver }, wording))).toEqual([
      "Faça o retorno quando possível.",
      "Make a U-turn when possible.",
    ]);
  });

  it("has no name or sign with street names off, although the screen keeps them", () => {
    const wording = { ...PT, streetNamesOn: false };
    expect(maneuverPrompt({ maneuver: exit }, wording)).toBe("Pegue a saída vinte e três á à direita.");
    expect(maneuverText(exit, wording)).toBe(
      "Pegue a saída 23A à direita para a BR-116, sentido Curitiba / Registro",
    );
  });

  it.each([
    ["xx..", "use as duas faixas da esquerda para virar", "use the left two lanes to turn"],
    [".x..", "use a segunda faixa da esquerda para virar", "use the second lane from the left to turn"],
    [".x.", "use a faixa do meio para virar", "use the middle lane to turn"],
    ["x...", "metros, vire", "meters, turn"],
    ["xx", "metros, vire", "meters, turn"],
  ])("names lanes %s only when they are not the obvious ones", (marks, portuguese, english) => {
    const maneuver = { ...left, lanes: lanesOf(marks) };
    expect(maneuverPrompt({ maneuver, distanceM: 300 }, PT)).toContain(portuguese);
    expect(maneuverPrompt({ maneuver, distanceM: 300 }, EN)).toContain(english);
    expect(maneuverPrompt({ maneuver, distanceM: 50 }, PT)).not.toContain("faixa");
  });
});

it.each([
  [{ kind: "rerouting" }, "Recalculando a rota."],
  [{ kind: "tollBooth", distanceM: 800 }, "Pedágio em 800 metros."],
  [{ kind: "speedBump" }, "Lombada à frente."],
  [
    { kind: "camera", distanceM: 500, limitKmh: 60 },
    "Radar em 500 metros, limite de 60 quilômetros por hora.",
  ],
  [
    { kind: "longStretch", distanceM: 42_000, streetName: "BR-101" },
    "Continue na BR cento e um por 42 quilômetros.",
  ],
  [{ kind: "arrived", side: "left" }, "Você chegou ao seu destino, à esquerda."],
  [{ kind: "arrived", walkM: 120 }, "Você chegou ao fim da rota. Seu destino fica a 120 metros a pé."],
])("words the notice %j", (notice, spoken) => {
  expect(noticePrompt(notice, PT)).toBe(spoken);
});

it("allows for the words that digits stand for in a prompt's length", () => {
  expect(speakingTimeS("Em 300 metros")).toBeCloseTo(speakingTimeS("Em trezentos metros"));
});
