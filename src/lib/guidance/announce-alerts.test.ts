import { describe, expect, it } from "vitest";
import { Replay } from "./replay";
import { camerasBeside, isOnAnotherRoad } from "./route-cameras";
import { at, drawnRoute, NOON_MS, PT_BR, rightTurnRoute, road, straightRoute } from "./testing/drawn-route";
import { TestDrive } from "./testing/test-drive";

describe("cameras", () => {
  const camera = (place, details = {}) => ({ id: String(place), ...at(...place), ...details });
  function warnings(cameras) {
    const route = straightRoute();
    const drive = new TestDrive(route).send({ type: "cameras", cameras: camerasBeside(route, cameras) });
    return drive.to([0, 1500], 15).prompts.filter(({ text }) => text.startsWith("Radar"));
  }

  it("are told once, 500 m before, also when two sources list one", () => {
    const told = warnings([camera([3, 1000], { limitKmh: 60 }), camera([-4, 1040])]);
    expect(told.map(({ text }) => text)).toEqual(["Radar em 500 metros, limite de 60 quilômetros por hora."]);
    expect(1000 - told[0].place[1]).toBeGreaterThanOrEqual(500);
    expect(1000 - told[0].place[1]).toBeLessThanOrEqual(560);
  });

  it.each([
    [0, 1],
    [331, 1],
    [29, 1],
    [35, 0],
    [180, 0],
    [undefined, 1],
  ])("with heading %s give %i warnings", (heading, count) => {
    expect(warnings([camera([0, 1000], { heading })])).toHaveLength(count);
  });

  it("are told even on a trip too short for a long silence", () => {
    const route = drawnRoute([{ to: [0, 150] }]);
    const drive = new TestDrive(route).send({
      type: "cameras",
      cameras: camerasBeside(route, [camera([0, 140], { limitKmh: 60 })]),
    });
    expect(drive.to([0, 130], 10).texts).toContainEqual(expect.stringMatching(/^Radar/));
  });

  it("just after the start are told between the departure and the first turn", () => {
    const route = rightTurnRoute({}, { from: [0, 920] });
    const drive = new TestDrive(route, { from: [0, 920] }).send({
      type: "cameras",
      cameras: camerasBeside(route, [camera([0, 970], { limitKmh: 60 })]),
    });
    expect(drive.to([0, 1000], 8).texts).toEqual([
      expect.stringMatching(/^Siga/),
      expect.stringMatching(/^Radar/),
      expect.stringMatching(/vire à direita/i),
    ]);
  });

  it("right at the start come before a long first prompt, which waits for the map's answer", async () => {
    const map = { findRoute: async () => undefined, roadsNear: async () => [] };
    const replay = new Replay(map, rightTurnRoute({}, { from: [0, 955] }), PT_BR, NOON_MS);
    replay.runner.setCameras([camera([8, 985])]);
    for (const second of [0, 1, 2])
      await replay.feed({ ...at(0, 955), timeMs: NOON_MS + second * 1000, speedMps: 0 });
    expect(replay.events.flatMap(({ text }) => text ?? [])).toEqual([
      "Radar à frente.",
      expect.stringMatching(/vire à direita na Avenida Brasil/),
    ]);
  });

  it("come before the instruction that is owed after a lost signal", () => {
    const route = straightRoute();
    const drive = new TestDrive(route).send({
      type: "cameras",
      cameras: camerasBeside(route, [camera([0, 1000])]),
    });
    drive.to([0, 400]).loseSignal(40).forget().fix([0, 800], { speedMps: 10, headingDeg: 0 }).to([0, 900]);
    expect(drive.texts.map((text) => text.split(" ")[0])).toEqual(["Sinal", "Radar", "Em"]);
  });

  it("on another road are left out", () => {
    expect(warnings([camera([60, 1000])])).toEqual([]);
    const crossStreet = [{ ...at(18, 1000), offsetM: 0, bearingDeg: 90, segmentId: 2, road: road() }];
    const [anyWay, northbound] = [undefined, 0].map(
      (heading) => camerasBeside(straightRoute(), [camera([18, 1000], { heading })])[0],
    );
    expect(isOnAnotherRoad(anyWay, crossStreet)).toBe(true);
    expect(isOnAnotherRoad(northbound, crossStreet)).toBe(false);
  });

  it("show on screen until they are passed", () => {
    const route = straightRoute();
    const drive = new TestDrive(route).send({
      type: "cameras",
      cameras: camerasBeside(route, [camera([0, 1000])]),
    });
    expect(drive.to([0, 800]).trip.progress.cameraAhead.distanceM).toBeCloseTo(200, 0);
    expect(drive.to([0, 1010]).trip.progress.cameraAhead).toBeUndefined();
  });
});

describe("toll booths and lombadas", () => {
  const driveBy = (features, speedMps) =>
    new TestDrive(rightTurnRoute({}, { features })).forget().to([0, 1000], speedMps).texts;
  const bumps = (...placesM) => placesM.map((atDistanceM) => ({ kind: "speedBump", atDistanceM }));

  it("tells of a toll booth once, 500 m before", () => {
    const booths = [620, 640].map((atDistanceM) => ({ kind: "tollBooth", atDistanceM }));
    expect(driveBy(booths, 15).filter((text) => /Pedágio/.test(text))).toEqual(["Pedágio em 500 metros."]);
  });

  it("tells of a run of lombadas once, and only to a fast car", () => {
    expect(driveBy(bumps(400, 480), 15).filter((text) => /Lombada/.test(text))).toHaveLength(1);
    expect(driveBy(bumps(400, 480), 8).join()).not.toMatch(/Lombada/);
  });

  it("lets a maneuver's prompt win", () => {
    const drive = new TestDrive(rightTurnRoute({}, { features: bumps(800) })).to([0, 1000], 15);
    expect(drive.promptsFor(1)[0].distanceToManeuverM).toBeGreaterThanOrEqual(300);
    expect(drive.prompts.some(({ interrupts }) => interrupts)).toBe(false);
  });
});
