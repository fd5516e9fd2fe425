import { describe, expect, it } from "vitest";
import { speakingTimeS } from "../directions/prompts";
import { at, drawnRoute, PT_BR, rightTurnRoute } from "./testing/drawn-route";
import { TestDrive } from "./testing/test-drive";

const distancesM = (drive, index) => drive.promptsFor(index).map((prompt) => prompt.distanceToManeuverM);
const silence = (drive, isSilent) => drive.send({ type: "voice", wording: PT_BR, isSilent });

describe("the marks", () => {
  it.each([
    [110, 30, [800, 300, 50]],
    [80, 6, [800, 300, 50]],
    [60, 16, [300, 50]],
    [40, 2, [300, 50]],
  ])("on a %i km/h road at %i m/s are %j, each once, up to 4 s early", (speedLimitKmh, speedMps, marksM) => {
    const heardM = distancesM(new TestDrive(rightTurnRoute({ speedLimitKmh })).to([0, 1000], speedMps), 1);
    expect(heardM).toHaveLength(marksM.length);
    marksM.forEach((markM, index) => {
      expect(heardM[index]).toBeGreaterThanOrEqual(markM);
      expect(heardM[index]).toBeLessThanOrEqual(markM + 4 * speedMps);
    });
  });

  it.each([
    [70, 3],
    [55, 2],
  ])("on a road with no limit and a free flow of %i km/h are %i", (freeFlowKmh, count) => {
    const route = rightTurnRoute({ speedLimitKmh: undefined, freeFlowKmh });
    expect(new TestDrive(route).to([0, 990]).promptsFor(1)).toHaveLength(count);
  });

  it.each([
    [100, true],
    [40, false],
  ])("at %i km/h, chain a turn that follows in 200 m: %s", (speedLimitKmh, isChained) => {
    const legs = [
      [0, 1000],
      [200, 1000],
      [200, 2000],
    ].map((to) => ({ to, speedLimitKmh }));
    const { texts } = new TestDrive(drawnRoute(legs)).to([0, 990], speedLimitKmh / 4);
    expect(texts.at(-1).endsWith("e depois vire à esquerda.")).toBe(isChained);
  });

  it("are told again after a bad first fix put the car at the turn", () => {
    const route = rightTurnRoute({}, { from: [0, 850] });
    const drive = new TestDrive(route, { from: [0, 970] }).stand(4).fix([0, 850], { speedMps: 0 });
    drive.stand(5).forget().to([0, 1000], 6);
    expect(drive.texts).toContain("Em 50 metros, vire à direita na Avenida Brasil.");
  });

  it("wait for a second fix when the first is far along the route", () => {
    const drive = new TestDrive(rightTurnRoute({}, { from: [0, 900] }), { from: [0, 980] });
    expect(drive.texts).toEqual([]);
    expect(drive.fix([0, 900], { speedMps: 0 }).texts).toEqual(["Siga para o norte pela Rua das Flores."]);
  });

  it("read as a whole drive", () => {
    expect(new TestDrive(rightTurnRoute()).to([0, 1000], 8).to([1000, 1000], 8).texts).toEqual([
      "Siga para o norte pela Rua das Flores.",
      "Em 300 metros, vire à direita na Avenida Brasil.",
      "Em 50 metros, vire à direita na Avenida Brasil.",
      "Em 300 metros, você chegará ao destino.",
      "Em 50 metros, você chegará ao destino.",
      "Você chegou ao seu destino.",
    ]);
  });

  it("give only the nearest prompt, with the true distance, to a start inside one", () => {
    const drive = new TestDrive(rightTurnRoute({ speedLimitKmh: 80 }, { from: [0, 780] }), {
      from: [0, 780],
    }).stand(10);
    expect(drive.promptsFor(1).map(({ text }) => text)).toEqual([
      "Em 220 metros, vire à direita na Avenida Brasil.",
    ]);
  });

  it("are not repeated by a car that waits on one", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 950]);
    for (let second = 0; second < 40; second++) drive.fix([0, 950 + 12 * Math.sin(second)], { speedMps: 0 });
    expect(drive.promptsFor(1)).toHaveLength(2);
  });

  it("chain two maneuvers within 100 m, and cut nothing off", () => {
    const route = drawnRoute([
      { to: [0, 500] },
      { to: [70, 500], name: "Rua Curta" },
      { to: [70, 1200], name: "Rua Longa" },
    ]);
    const drive = new TestDrive(route).to([0, 480]);
    expect(drive.trip.progress.thenManeuverIndex).toBe(2);
    drive.to([0, 500]).to([70, 500]).to([70, 600]);
    expect(drive.promptsFor(1).at(-1).text).toMatch(/na Rua Curta e depois vire à esquerda\.$/);
    expect(drive.promptsFor(2)).toHaveLength(1);
    drive.prompts.slice(1).forEach(({ startsAtMs }, index) => {
      const before = drive.prompts[index];
      expect(startsAtMs).toBeGreaterThanOrEqual(before.startsAtMs + 1000 * speakingTimeS(before.text));
    });
  });

  it("keep each street's name in a run of chained maneuvers", () => {
    const route = drawnRoute([
      { to: [0, 500] },
      { to: [70, 500], name: "Rua Professor Fernando Moreira" },
      { to: [70, 560], name: "Rua Conselheiro Laurindo" },
      { to: [900, 560], name: "Rua Tibagi" },
    ]);
    const drive = new TestDrive(route).to([0, 500]).to([70, 500]).to([70, 560]).to([200, 560]);
    for (const index of [1, 2, 3]) {
      expect(drive.promptsFor(index).at(-1).text).toContain(route.maneuvers[index].streetName);
    }
  });

  it("give no stale distance after a single bare fix", () => {
    const drive = new TestDrive(rightTurnRoute({}, { from: [0, 780] }), { from: [0, 780], first: {} });
    expect(drive.loseSignal(4).promptsFor(1)).toEqual([]);
    expect(drive.fix([0, 820]).texts.at(-1)).toBe("Em 180 metros, vire à direita na Avenida Brasil.");
  });

  it("stay on time after a corner, with a bare fix every 5 s", () => {
    const drive = new TestDrive(drawnRoute([{ to: [0, 1000] }, { to: [375, 1000] }, { to: [375, 2000] }]));
    drive.to([0, 965], 12.5, { speedMps: undefined, headingDeg: undefined });
    drive.loseSignal(4).fix([27.5, 1000]).loseSignal(4);
    expect(drive.promptsFor(2).map(({ text }) => text)).toEqual(["Em 300 metros, vire à esquerda."]);
  });

  it("are silent through bends and a change of name", () => {
    const route = drawnRoute([
      { to: [0, 500], isBend: true },
      { to: [500, 500], name: "Rua A" },
      { to: [1400, 500], name: "Rua B" },
    ]);
    expect(new TestDrive(route).forget().to([0, 500]).to([900, 500]).texts).toEqual([]);
  });

  it("tell how long a long stretch is", () => {
    const route = drawnRoute([{ to: [0, 400] }, { to: [12_000, 400], name: "Avenida Brasil" }]);
    expect(new TestDrive(route).to([0, 400]).to([300, 400]).texts.at(-1)).toBe(
      "Continue na Avenida Brasil por 12 quilômetros.",
    );
  });

  it("follow the settings in the middle of a trip", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 750]).forget();
    drive.send({
      type: "voice",
      wording: { language: "en", units: "km", streetNamesOn: false },
      isSilent: false,
    });
    expect(drive.to([0, 990], 6).texts).toEqual(["In 50 meters, turn right."]);
  });
});

describe("searching for GPS", () => {
  it("starts after 10 s with no fix, is told once, and ends with the current instruction", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 200]).forget().loseSignal(9);
    expect(drive.trip.isSearching).toBe(false);
    expect(drive.loseSignal(20).trip.isSearching).toBe(true);
    drive.fix([0, 480], { speedMps: 10, headingDeg: 0 }).to([0, 600]);
    expect(drive.texts).toEqual([
      "Sinal de GPS perdido.",
      "Sinal de GPS recuperado.",
      "Em 500 metros, vire à direita na Avenida Brasil.",
    ]);
  });

  it("pauses prompts, deviation and arrival while accuracy is worse than 50 m", () => {
    const rough = { accuracyM: 51 };
    const drive = new TestDrive(rightTurnRoute())
      .to([0, 200])
      .forget()
      .to([0, 1300], 10, rough)
      .to([1000, 1000], 10, rough);
    expect(drive.trip).toMatchObject({ state: "guiding", isSearching: true, rerouteCount: 0 });
    expect(drive.texts).toEqual(["Sinal de GPS perdido."]);
  });

  it("moves the marker on through a tunnel as an estimate, and holds it elsewhere", () => {
    const route = (isTunnel) => drawnRoute([{ to: [0, 300] }, { to: [0, 900], isTunnel }, { to: [0, 3000] }]);
    const alongAfter = (isTunnel, seconds) =>
      new TestDrive(route(isTunnel)).to([0, 290]).loseSignal(seconds).trip.progress;
    expect(alongAfter(true, 30)).toMatchObject({ isEstimate: true, alongM: expect.closeTo(590, 0) });
    expect(alongAfter(true, 300).alongM).toBeCloseTo(1000, 0);
    expect(alongAfter(false, 30)).toMatchObject({ isEstimate: true, alongM: expect.closeTo(290, 0) });
  });

  it("keeps a mark on time across a gap of a few seconds", () => {
    expect(distancesM(new TestDrive(rightTurnRoute()).to([0, 655]).loseSignal(4), 1)).toEqual([
      expect.closeTo(315, 0),
    ]);
  });

  it("does not tell a mark late to a car that was speeding up when the gap began", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 660], 2).to([0, 663.5], 3.5).to([0, 668.5], 5);
    expect(distancesM(drive.loseSignal(3), 1)).toHaveLength(1);
  });

  it("does not tell a mark for a leap that ends a short gap", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 600], 5).loseSignal(3);
    drive.fix([0, 720], { speedMps: 5, headingDeg: 0 }).fix([0, 625], { speedMps: 5, headingDeg: 0 });
    expect(distancesM(drive, 1)).toEqual([]);
  });

  it("leaves a mark that is over 5 s into a gap, where the car may have stopped", () => {
    expect(distancesM(new TestDrive(rightTurnRoute()).to([0, 640]).loseSignal(8), 1)).toEqual([]);
  });

  it("does not tell a mark early to a car that was braking when the gap began", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 650]).to([0, 658], 8).to([0, 664], 6);
    expect(distancesM(drive.loseSignal(5), 1)).toEqual([]);
  });
});

describe("a call", () => {
  it("has no sound while tracking and rerouting go on", () => {
    const drive = silence(new TestDrive(rightTurnRoute()).forget(), true).to([0, 1100]);
    expect(drive.effects.map(({ type }) => type)).toEqual(["stopSpeaking", "findRoute"]);
  });

  it("is followed by the current instruction, once", () => {
    const drive = silence(new TestDrive(rightTurnRoute()), true).to([0, 790]).forget();
    expect(silence(drive, false).to([0, 900]).texts).toEqual([
      "Em 200 metros, vire à direita na Avenida Brasil.",
    ]);
  });
});

describe("late and repeated fixes", () => {
  it("are dropped when older than the last", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 400]);
    const { progress } = drive.trip;
    for (const timeMs of [drive.nowMs, drive.nowMs - 5000])
      drive.send({ type: "fix", fix: { ...at(0, 410), timeMs } });
    expect(drive.trip.progress).toBe(progress);
  });

  it("move the trip on, but only the fresh one of a batch is spoken for", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 650]).forget();
    const startMs = drive.nowMs;
    drive.nowMs += 15_000;
    for (let second = 1; second <= 15; second++) {
      const fix = {
        ...at(0, 650 + 10 * second),
        timeMs: startMs + second * 1000,
        speedMps: 10,
        headingDeg: 0,
      };
      drive.send({ type: "fix", fix });
    }
    expect(drive.texts).toEqual(["Em 200 metros, vire à direita na Avenida Brasil."]);
  });
});
