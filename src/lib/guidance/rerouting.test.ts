import { describe, expect, it } from "vitest";
import { turningBack } from "../directions/maneuvers";
import { distanceM } from "../geo/coordinates";
import { at, drawnRoute, rightTurnRoute, streetAt } from "./testing/drawn-route";
import { underWay } from "./testing/test-drive";

/** Straight on past the turn, until the reroute. */
const pastTheTurn = () => underWay().to([0, 1000]).forget().to([0, 1100]);
const wayBack = (turnAtM = 1400, fromM = 1100) =>
  drawnRoute([{ to: [0, turnAtM] }, { to: [1000, turnAtM], name: "Rua Nova" }, { to: [1000, 1000] }], {
    from: [0, fromM],
  });

describe("the new route", () => {
  it("is asked for from the road under the car, in its direction, and counts once", () => {
    const drive = underWay().to([6, 1000]);
    drive.nearbyRoads = ([, northM]) => [{ ...streetAt([0, northM], 180)[0], offsetM: 6 }];
    drive.to([6, 1200]);
    expect(drive.requests).toHaveLength(1);
    expect(drive.requests[0].request.headingDeg).toBe(0);
    expect(distanceM(drive.requests[0].request.from, at(0, 1100))).toBeLessThan(1);
    drive.send({ type: "routeFound", route: wayBack() }).to([6, 1300]);
    expect(drive.trip).toMatchObject({ state: "guiding", rerouteCount: 1 });
    expect(drive.texts.at(-1)).toMatch(/^Em (200|1\d0) metros, vire à direita na Rua Nova/);
  });

  it("is planned from beyond a first turn that comes too soon to take", () => {
    const drive = pastTheTurn().send({ type: "routeFound", route: wayBack(1120) });
    expect(drive.trip.state).toBe("rerouting");
    expect(distanceM(drive.requests[1].request.from, at(0, 1132))).toBeLessThan(1);
    drive.send({ type: "routeFound", route: wayBack(1400, 1132) });
    expect(drive.trip).toMatchObject({ state: "guiding", rerouteCount: 1, progress: { isOnRoute: true } });
    expect(drive.trip.progress.distanceToManeuverM).toBeCloseTo(300, 0);
  });

  it("goes straight on for a car that may have stopped in the junction of its first turn", () => {
    const requestsWith = (accuracyM) =>
      pastTheTurn()
        .stand(1, { speedMps: 0, accuracyM })
        .send({ type: "routeFound", route: wayBack(1115) }).requests;
    expect(distanceM(requestsWith(20)[1].request.from, at(0, 1127))).toBeLessThan(1);
    expect(requestsWith(5)).toHaveLength(1);
  });

  it("is kept, and told, when it turns back on the spot", () => {
    const back = drawnRoute([{ to: [0, 1000] }, { to: [1000, 1000] }], { from: [0, 1100] });
    const [depart, ...rest] = back.maneuvers;
    const route = { ...back, maneuvers: [depart, turningBack(back, 0), ...rest] };
    const drive = pastTheTurn().send({ type: "routeFound", route }).to([0, 1115], 5);
    expect(drive.requests).toHaveLength(1);
    expect(drive.texts).toEqual([expect.stringMatching(/^Faça o retorno/)]);
  });

  it('is announced by "Recalculando" as it comes, or within a second if it is slow', () => {
    expect(pastTheTurn().send({ type: "routeFound", route: wayBack(1600) }).texts).toEqual([
      "Recalculando a rota.",
    ]);
    const slow = pastTheTurn().to([0, 1110]);
    expect(slow.texts).toEqual(["Recalculando a rota."]);
    expect(slow.send({ type: "routeFound", route: wayBack(1600) }).texts).toHaveLength(1);
  });

  it("gives the voice to a first turn that is due at once and has no way straight on", () => {
    const route = wayBack(1125);
    route.segments[0].branches = route.segments[0].branches.filter(
      ({ bearingDeg }) => bearingDeg > 90 && bearingDeg < 300,
    );
    expect(pastTheTurn().send({ type: "routeFound", route }).texts).toEqual(["Vire à direita na Rua Nova."]);
  });

  it("is planned from beyond a fork that the car may have passed already", () => {
    const route = drawnRoute([{ to: [0, 1108] }, { to: [-10, 1400] }, { to: [1000, 1000] }], {
      from: [0, 1100],
    });
    route.segments[0].branches = [];
    route.maneuvers.splice(1, 0, { ...route.maneuvers[1], type: "keep", atDistanceM: 8, endDistanceM: 8 });
    const { requests } = pastTheTurn().send({ type: "routeFound", route });
    expect(distanceM(requests[1].request.from, at(0, 1120))).toBeLessThan(1);
  });

  it("is not asked for again and again while the car's own road leads nowhere", () => {
    const drive = underWay();
    drive.nearbyRoads = (place) => streetAt(place, 0);
    const elsewhere = drawnRoute([{ to: [100, 1500] }, { to: [1000, 1500] }], { from: [100, 1100] });
    drive.to([0, 1100]).send({ type: "routeFound", route: elsewhere }).to([0, 1300]);
    expect(drive.trip).toMatchObject({ state: "guiding", rerouteCount: 1 });
  });

  it("keeps that first turn when no route starts beyond it", () => {
    const route = wayBack(1120);
    const drive = pastTheTurn().send({ type: "routeFound", route }).send({ type: "routeFound" });
    expect(drive.trip.course.route).toBe(route);
  });

  it("says once that there is none, keeps the old line, and tries again as the car moves", () => {
    const drive = pastTheTurn();
    const { route } = drive.trip.course;
    drive.send({ type: "routeFound" }).stand(30);
    expect(drive.requests).toHaveLength(1);
    drive.to([0, 1210]).send({ type: "routeFound" });
    expect(drive.requests).toHaveLength(2);
    expect(drive.trip.course.route).toBe(route);
    expect(drive.texts).toEqual(["Não foi possível encontrar uma nova rota."]);
    expect(drive.trip.rerouteCount).toBe(1);
  });

  it("goes back to the old route when there is none and the car returns", () => {
    const drive = pastTheTurn().send({ type: "routeFound" }).to([60, 1000]).to([200, 1000]);
    expect(drive.trip).toMatchObject({ state: "guiding", noRouteAt: undefined });
  });

  it("is taken up without a word when new traffic leaves the way as it was", () => {
    const drive = underWay().to([0, 750]).forget().send({ type: "roadsChanged" });
    drive
      .send({ type: "routeFound", route: rightTurnRoute({ trafficDelayS: 60 }, { from: [0, 750] }) })
      .to([0, 850]);
    expect(drive.texts).toEqual([]);
    expect(drive.trip.rerouteCount).toBe(0);
    expect(drive.trip.progress.trafficDelayS).toBeCloseTo(96, 0);
  });

  it("is checked again when traffic changed just before the missed turn", () => {
    const drive = underWay().to([0, 950]).send({ type: "roadsChanged" }).to([0, 1100]);
    expect(drive.requests.at(-1).reason).toBe("departure");
    drive
      .forget()
      .send({ type: "routeFound", route: wayBack(1600) })
      .to([0, 1150]);
    expect(drive.requests).toMatchObject([{ reason: "update" }]);
  });

  it("is not asked for in the middle of a maneuver when traffic changes", () => {
    const drive = underWay().to([0, 950]).send({ type: "roadsChanged" }).to([0, 1000]);
    expect(drive.requests).toHaveLength(0);
    expect(drive.to([50, 1000]).requests).toMatchObject([{ reason: "update" }]);
  });
});
