import { describe, expect, it } from "vitest";
import { at, drawnRoute, rightTurnRoute, road, straightRoute } from "./testing/drawn-route";
import { TestDrive } from "./testing/test-drive";

describe("arrival", () => {
  it("comes within 30 m of the destination", () => {
    const drive = new TestDrive(straightRoute()).to([0, 1965], 5);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([0, 1971], 5).trip.state).toBe("arrived");
  });

  it("waits while the destination is across a median", () => {
    const route = drawnRoute([{ to: [0, 600] }, { to: [-15, 600] }, { to: [-15, 400] }]);
    const drive = new TestDrive(route).to([0, 600]);
    expect(drive.trip.state).toBe("guiding");
    expect(drive.to([-15, 600]).to([-15, 420]).trip.state).toBe("arrived");
  });

  it("waits at a red light across the median, whatever heading comes as the car stops", () => {
    const route = drawnRoute([{ to: [0, 600] }, { to: [-15, 600] }, { to: [-15, 300] }]);
    const drive = new TestDrive(route).to([0, 300]).fix([0, 304], { speedMps: 2.1, headingDeg: 180 });
    expect(drive.stand(20).trip.state).toBe("guiding");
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

  it("comes for a car that reached the end and stopped between two sparse fixes", () => {
    const route = drawnRoute([{ to: [0, 1025] }, { to: [27, 1025] }]);
    const drive = new TestDrive(route).to([0, 1000], 12.5).loseSignal(4);
    expect(drive.fix([27, 1025], { speedMps: 0 }).trip.state).toBe("arrived");
  });

  it("comes after a gap, at a place that the route passed over earlier", () => {
    const loop = [
      [0, 1000],
      [60, 1000],
      [60, 940],
      [5, 940],
    ];
    const drive = new TestDrive(drawnRoute(loop.map((to) => ({ to, isBend: true }))));
    drive.to([0, 1000]).to([60, 1000]).loseSignal(25);
    expect(drive.fix([0, 940], { speedMps: 0 }).trip.state).toBe("arrived");
  });

  it("is seen between two fixes", () => {
    const drive = new TestDrive(straightRoute()).to([0, 1950], 30).loseSignal(3);
    expect(drive.fix([0, 2070], { speedMps: 30, headingDeg: 0 }).trip.state).toBe("arrived");
  });

  it("is at the route's end for a place far from its road, and says what is left on foot", () => {
    const drive = new TestDrive(straightRoute({ destination: [200, 2000] })).to([0, 1975]);
    expect(drive.trip.state).toBe("arrived");
    expect(drive.texts.at(-1)).toMatch(/200 metros a pé/);
  });

  it("counts for a car that comes by a way of its own", () => {
    const drive = new TestDrive(rightTurnRoute()).to([0, 100]).to([990, 990], 20);
    expect(drive.trip.state).toBe("arrived");
  });
});
