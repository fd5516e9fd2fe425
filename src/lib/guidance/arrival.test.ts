import { describe, expect, it } from "vitest";
import { BINS_PER_DAY, BINS_PER_WEEK } from "../map-package/week-time";
import { FixClock } from "./fix-clock";
import { Replay } from "./replay";
import { camerasBeside, isOnAnotherRoad } from "./route-cameras";
import { at, drawnRoute, NOON_MS, PT_BR, rightTurnRoute, road } from "./testing/drawn-route";
import { TestDrive } from "./testing/test-drive";

const straight = (options = {}) => drawnRoute([{ to: [0, 2000] }], options);

describe("arrival", () => {
  it("comes within 30 m of the destination", () => {
    const drive = new TestDrive(straight()).to([0, 1965], 5);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([0, 1971], 5).trip.state).toBe("arrived");
  });

  it("waits while the destination is across a median", () => {
    const route = drawnRoute([{ to: [0, 600] }, { to: [-15, 600] }, { to: [-15, 400] }]);
    const drive = new TestDrive(route).to([0, 600]);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([-15, 600]).to([-15, 420]).trip.state).toBe("arrived");
  });

  it("waits while a car that drifts towards the destination drives on, and comes if it stops there", () => {
    const route = drawnRoute([{ to: [0, 600] }, { to: [-35, 600] }, { to: [-35, 200] }]);
    const drive = new TestDrive(route).to([0, 100]);
    drive.nearbyRoads = ([, northM]) => [
      { road: road(), segmentId: 2, offsetM: 0, bearingDeg: 0, ...at(-30, northM) },
    ];
    expect(drive.to([-30, 160]).to([-30, 200]).trip.state).toBe("guiding");
    expect(drive.trip.deviation.isOnRoute).toBe(false);
    expect(drive.stand(1).trip.state).toBe("arrived");
  });

  it("is seen between two fixes", () => {
    const drive = new TestDrive(straight()).to([0, 1950], 30).loseSignal(3);
    expect(drive.fix([0, 2070], { speedMps: 30, headingDeg: 0 }).trip.state).toBe("arrived");
  });

  it("is at the route's end for a place far from its road, and says what is left on foot", () => {
    const drive = new TestDrive(straight({ destination: [200, 2000] })).to([0, 1975]);
    expect(drive.trip.state).toBe("arrived");
    expect(drive.texts.at(-1)).toMatch(/200 metros a pé/);
  });

  it("counts for a car that comes by a way of its own", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 100]).to([990, 990], 20);
    expect(drive.trip.state).toBe("arrived");
  });
});

describe("cameras", () => {
  const camera = (place, details = {}) => ({ id: String(place), ...at(...place), ...details });
  function warnings(cameras) {
    const route = straight();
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
    const route = straight();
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
      (heading) => camerasBeside(straight(), [camera([18, 1000], { heading })])[0],
    );
    expect(isOnAnotherRoad(anyWay, crossStreet)).toBe(true);
    expect(isOnAnotherRoad(northbound, crossStreet)).toBe(false);
  });

  it("show on screen until they are passed", () => {
    const route = straight();
    const drive = new TestDrive(route).send({
      type: "cameras",
      cameras: camerasBeside(route, [camera([0, 1000])]),
    });
    expect(drive.to([0, 800]).trip.progress.cameraAhead.distanceM).toBeCloseTo(200, 0);
    expect(drive.to([0, 1010]).trip.progress.cameraAhead).toBeUndefined();
  });
});

describe("progress", () => {
  it("gives what is left, and the limit of the road under the car", () => {
    const route = drawnRoute([{ to: [0, 1000] }, { to: [0, 3000], speedLimitKmh: 90 }]);
    const drive = new TestDrive(route).to([0, 500]);
    expect(drive.trip.progress).toMatchObject({
      speedLimitKmh: 50,
      remainingM: expect.closeTo(2500, 0),
      remainingS: expect.closeTo(145, 0),
    });
    expect(drive.to([0, 1100]).trip.progress.speedLimitKmh).toBe(90);
  });

  it("follows the profiles when a delay pushes a long route into the rush hour", () => {
    const profile = new Float32Array(BINS_PER_WEEK).fill(1).fill(2, 2 * BINS_PER_DAY + 13 * 4);
    const route = drawnRoute(
      Array.from({ length: 200 }, (_, index) => ({ to: [0, 100 * (index + 1)], profile })),
    );
    const drive = new TestDrive(route).stand(10);
    expect(drive.trip.progress.remainingS).toBeCloseTo(1800, -1);
    expect(drive.stand(3620).trip.progress.remainingS).toBeCloseTo(3600, -1);
  });
});

it("aligns fixes with a phone whose clock is off, and still sees a late one as late", () => {
  const clock = new FixClock();
  const lagMs = (timeMs, nowMs) => nowMs - clock.align([{ ...at(0, 0), timeMs }], nowMs)[0].timeMs;
  expect([lagMs(0, 120_000), lagMs(1000, 121_000), lagMs(2000, 130_000)]).toEqual([0, 0, 8000]);
});

it("finds the car again after a long gap on a road that doubles back", () => {
  const route = drawnRoute([
    { to: [0, 700], isBend: true },
    { to: [100, 700], isBend: true },
    { to: [100, -1000] },
  ]);
  const drive = new TestDrive(route).to([0, 400], 15).loseSignal(45);
  drive.fix([100, 420], { speedMps: 15, headingDeg: 180 }).to([100, 200], 15);
  expect(drive.trip.rerouteCount).toBe(0);
  expect(drive.trip.progress.alongM).toBeCloseTo(1300, 0);
});
