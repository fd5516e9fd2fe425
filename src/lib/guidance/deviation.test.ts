import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { stepTrip } from "./step-trip";
import { at, drawnRoute, rightTurnRoute, streetAt } from "./testing/drawn-route";
import { TestDrive, underWay } from "./testing/test-drive";

describe("leaving the route", () => {
  it("reroutes after 5 s over 40 m off with the heading over 45° off, and no sooner", () => {
    const drive = underWay().to([0, 1090]);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([0, 1100]).trip).toMatchObject({ state: "rerouting", rerouteCount: 1 });
  });

  it("counts those 5 s from the nearest part of the route, also one that runs another way", () => {
    const route = drawnRoute([{ to: [0, 1000] }, { to: [15, 1020], isBend: true }, { to: [1000, 1020] }]);
    const drive = new TestDrive(route).to([0, 1000]).to([12, 1080], 5);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([12, 1100], 5).trip.state).toBe("rerouting");
  });

  it("reroutes on a parallel road after 15 s over 40 m off", () => {
    const drive = underWay().to([50, 500]).to([50, 610]);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([50, 650]).trip.state).toBe("rerouting");
  });

  it("reroutes on a parallel road after 5 s over 80 m off", () => {
    const drive = new TestDrive(rightTurnRoute(), { first: {} })
      .fix([100, 10], { speedMps: 10, headingDeg: 0 })
      .to([100, 50]);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([100, 60]).trip.state).toBe("rerouting");
  });

  it("counts the 5 s from the first fix of a leap that proves real", () => {
    const drive = new TestDrive(rightTurnRoute())
      .to([0, 400])
      .fix([100, 410], { speedMps: 10, headingDeg: 0 });
    expect(drive.to([100, 450]).trip.state).toBe("guiding");
    expect(drive.to([100, 460]).trip.state).toBe("rerouting");
  });

  it("reroutes a car that drives back along the route", () => {
    const drive = underWay().to([0, 330]);
    expect(drive.trip.state).toBe("rerouting");
    expect(drive.requests[0].request.headingDeg).toBeCloseTo(180);
  });

  it("works out speed and heading where the fixes have none", () => {
    const bare = { speedMps: undefined, headingDeg: undefined };
    const drive = new TestDrive(rightTurnRoute(), { first: {} }).to([0, 1100], 10, bare);
    expect(drive.trip.state).toBe("rerouting");
    expect(drive.promptsFor(1)).toHaveLength(2);
  });

  it("stops the old route's prompts as soon as the car is plainly on another road", () => {
    const drive = underWay()
      .to([0, 690 - 100])
      .forget();
    drive.nearbyRoads = (place) => streetAt(place, 0);
    drive.to([30, 640]).to([30, 980]);
    expect(drive.trip.progress.isOnRoute).toBe(false);
    expect(drive.texts).toEqual([]);
  });

  it("says nothing of what follows a turn that was missed", () => {
    const route = drawnRoute([{ to: [0, 1000] }, { to: [250, 1000] }, { to: [250, 2000] }]);
    const drive = new TestDrive(route).to([9, 990]).forget().to([9, 1110]);
    expect(drive.texts).toEqual(["Recalculando a rota."]);
  });
});

describe("staying on the route", () => {
  it("ignores a spike, across the route or along it", () => {
    for (const spike of [
      [150, 410],
      [0, 700],
    ]) {
      const drive = underWay().forget().fix(spike, { speedMps: 10, headingDeg: 0 });
      expect(drive.trip.progress.alongM).toBeCloseTo(400, 0);
      drive.fix([0, 420], { speedMps: 10, headingDeg: 0 }).to([0, 600]);
      expect(drive.effects).toEqual([]);
    }
  });

  it("ignores drift at a red light, whatever heading it reports", () => {
    const drive = underWay().stand(1);
    for (let second = 0; second < 60; second++)
      drive.fix([second * 1.5, 400], { speedMps: 0, headingDeg: 90 });
    expect(drive.trip).toMatchObject({ state: "guiding", rerouteCount: 0 });
  });

  it("does not take the return from a spike, and the stop that follows, for driving back", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 400], 9, {
      speedMps: undefined,
      headingDeg: undefined,
    });
    drive.loseSignal(4).fix([0, 500]).fix([0, 420]).stand(20, {});
    expect(drive.trip).toMatchObject({ rerouteCount: 0, progress: { isOnRoute: true } });
  });

  it("keeps speaking while a rough fix drifts onto a parallel road", () => {
    const drive = underWay().forget();
    drive.nearbyRoads = (place) => streetAt(place, 0);
    drive.to([26, 640], 10, { accuracyM: 12 }).to([26, 980], 10, { accuracyM: 12 });
    expect(drive.promptsFor(1)).toHaveLength(2);
  });

  it("keeps a first turn for a standing car whose fix lies round the corner", () => {
    const route = drawnRoute([{ to: [0, 14] }, { to: [500, 14], name: "Rua Nova" }]);
    expect(new TestDrive(route, { from: [20, 12] }).texts).toEqual([
      expect.stringContaining("direita na Rua Nova"),
    ]);
  });

  it("recovers when the first fix after a gap fits the other carriageway", () => {
    const route = drawnRoute([{ to: [0, 600] }, { to: [-20, 600] }, { to: [-20, -500] }]);
    const drive = new TestDrive(route).to([0, 420]).loseSignal(35).fix([-2, 440]);
    drive.place = [-20, 440];
    expect(drive.to([-20, 300]).trip).toMatchObject({
      rerouteCount: 0,
      progress: { alongM: expect.closeTo(920, -1) },
    });
  });

  it("takes no heading from bare fixes that wander by less than their accuracy", () => {
    const bare = { speedMps: undefined, headingDeg: undefined, accuracyM: 12 };
    const drive = underWay().stand(6, bare).to([0, 389], 2.2, bare);
    expect(drive.trip.progress).toMatchObject({ isOnRoute: true, alongM: expect.closeTo(400, 0) });
  });

  it("lets a car find its way out of a car park", () => {
    const drive = new TestDrive(rightTurnRoute(), { from: [-60, 0] });
    drive.nearbyRoads = (place) => streetAt(place, 270, { isLocalAccess: true });
    drive.to([-150, 0], 4).to([-150, 60], 4).to([0, 60], 4).to([0, 200]);
    expect(drive.trip).toMatchObject({ rerouteCount: 0, progress: { isOnRoute: true } });
  });

  it("reroutes a car that leaves the car park by another street", () => {
    const drive = new TestDrive(rightTurnRoute(), { from: [-60, 0] }).to([-120, 0], 4);
    drive.nearbyRoads = (place) => streetAt(place, 0);
    expect(drive.to([-120, 30]).trip.state).toBe("rerouting");
  });

  it("never jumps where the route crosses or doubles back on itself", () => {
    const corners = [
      [0, 300],
      [100, 300],
      [100, 200],
      [-300, 200],
      [-300, 190],
      [-20, 190],
      [-20, -200],
    ];
    const drive = new TestDrive(drawnRoute(corners.map((to) => ({ to }))));
    const alongsM = [0];
    const send = drive.send.bind(drive);
    drive.send = (event) => (send(event), alongsM.push(drive.trip.progress.alongM), drive);
    // Noise puts the car nearer to the other carriageway.
    for (const [eastM, northM] of corners) drive.to([eastM, northM === 200 ? 193 : northM]);
    expect(
      Math.max(...alongsM.slice(1).map((alongM, index) => Math.abs(alongM - alongsM[index]))),
    ).toBeLessThan(30);
    expect(drive.trip).toMatchObject({ state: "arrived", rerouteCount: 0 });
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

  it("finds the car further on after a long gap", () => {
    const drive = underWay().loseSignal(120).fix([600, 1000], { speedMps: 10, headingDeg: 90 });
    expect(drive.trip.progress.alongM).toBeCloseTo(1600, -1);
  });
});

it("never changes a trip in place, and keeps its progress finite, whatever the fixes", () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const maybe = (max) => fc.option(number(0, max), { nil: undefined });
  const fixes = fc.array(
    fc.record({
      east: number(-300, 1300),
      north: number(-300, 1300),
      lagS: number(-2, 20),
      speedMps: maybe(80),
      headingDeg: maybe(360),
      accuracyM: maybe(90),
    }),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(fixes, (readings) => {
      let { trip, nowMs } = new TestDrive(rightTurnRoute());
      for (const { east, north, lagS, ...reading } of readings) {
        nowMs += 3000;
        const fix = { ...at(east, north), ...reading, timeMs: nowMs - Math.round(lagS * 1000) };
        for (const part of [trip, trip.speech, trip.match, trip.deviation, trip.timetable])
          Object.freeze(part);
        trip = stepTrip(trip, { type: "fix", fix, nowMs }).trip;
        const { position, headingDeg, remainingS, distanceToManeuverM } = trip.progress;
        expect(
          [position.lat, position.lon, headingDeg, remainingS, distanceToManeuverM].every(Number.isFinite),
        ).toBe(true);
      }
    }),
    { seed: 4, numRuns: 150 },
  );
});
