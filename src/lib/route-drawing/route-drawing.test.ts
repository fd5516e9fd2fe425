import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ORIGIN, routeOfLegs } from "../camera/testing/drive";
import { bearingDeg, distanceM, movePoint } from "../geo/coordinates";
import { lineLengthM, pointAlong } from "../geo/measured-line";
import { laneIcon, maneuverIcon } from "./arrow-icons";
import { roadArrowShapes } from "./road-arrow";
import { tappedLineIndex } from "./route-picking";
import {
  firstPieceAhead,
  firstPieceSent,
  nearRouteShapes,
  planDrawing,
  wholeRouteShapes,
} from "./route-shapes";

const toPoint = ([lon, lat]) => ({ lat, lon });
const ofKind = ({ features }, kind) => features.filter(({ properties }) => properties.kind === kind);

describe("the route line", () => {
  const long = routeOfLegs(
    [
      [10, 1_200_000],
      [60, 800_000],
    ],
    40,
  );
  const drawing = planDrawing(long);
  const pieces = ofKind(wholeRouteShapes(drawing), "ahead");

  it("fades exactly at the car on 2,000 km, sending a few kilobytes a fix and leaving no gap", () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 0.99, noNaN: true }), (share) => {
        const alongM = share * lineLengthM(long.line);
        const near = nearRouteShapes(drawing, alongM);
        const { coordinates } = near.features[0].geometry;
        expect(distanceM(toPoint(coordinates[0]), pointAlong(long.line, alongM))).toBeLessThan(0.1);
        expect(coordinates.at(-1)).toEqual(
          pieces[firstPieceAhead(drawing, alongM)].geometry.coordinates.at(-1),
        );
        expect(JSON.stringify(near).length).toBeLessThan(5000);
      }),
      { seed: 5 },
    );
  });

  it("is sent again every 25 km, without the pieces behind the car", () => {
    const firsts = Array.from({ length: 100 }, (_, km) => firstPieceSent(drawing, km * 1000));
    expect(new Set(firsts).size).toBe(4);
    const [first] = ofKind(wholeRouteShapes(drawing, firsts[75]), "ahead");
    expect(first).toEqual(pieces[firstPieceAhead(drawing, 75_000) - 1]);
  });

  it("draws nothing ahead at the end", () => {
    expect(nearRouteShapes(drawing, lineLengthM(long.line)).features).toEqual([]);
  });

  it("marks the part of a jam that is still ahead", () => {
    const segment = (startM, trafficDelayS) => ({
      startM,
      lengthM: 100,
      durationS: 10 + trafficDelayS,
      trafficDelayS,
    });
    const route = {
      ...routeOfLegs([[0, 400]]),
      segments: [segment(0, 0), segment(100, 60), segment(200, 60), segment(300, 2)],
    };
    const jams = ofKind(nearRouteShapes(planDrawing(route), 150), "jam");
    expect(jams.map(({ properties }) => properties.isHeavy)).toEqual([true, false]);
    expect(distanceM(toPoint(jams[0].geometry.coordinates[0]), ORIGIN)).toBeCloseTo(150, 0);
  });
});

describe("the arrow on the road", () => {
  const { line, maneuvers } = routeOfLegs([
    [0, 500],
    [90, 500],
  ]);

  it("runs through the turn and points along the new road", () => {
    const [shaft, head] = roadArrowShapes(line, maneuvers[1], 17).features.map(
      ({ geometry }) => geometry.coordinates,
    );
    expect(bearingDeg(toPoint(shaft[0]), toPoint(shaft[1]))).toBeCloseTo(0, 0);
    expect(bearingDeg(toPoint(shaft.at(-1)), toPoint(head[0][1]))).toBeCloseTo(90, -1);
  });

  it("is left out at the arrival", () => {
    expect(roadArrowShapes(line, maneuvers[2], 17).features).toEqual([]);
  });
});

describe("choosing among routes", () => {
  const lines = [
    routeOfLegs([
      [0, 500],
      [0, 1000],
      [90, 1000],
    ]).line,
    routeOfLegs([
      [0, 500],
      [90, 1000],
      [0, 1000],
    ]).line,
  ];

  it("takes the tapped line, and keeps the choice on a shared road or far from both", () => {
    expect(tappedLineIndex(lines, 0, movePoint(pointAlong(lines[1], 1200), 180, 50), 14)).toBe(1);
    expect(tappedLineIndex(lines, 1, pointAlong(lines[0], 200), 14)).toBe(1);
    expect(tappedLineIndex(lines, 0, movePoint(ORIGIN, 135, 3000), 14)).toBe(0);
  });
});

describe("icons", () => {
  /** How far to the right of its start the arrow's tip is. */
  const tipX = ({ taken }) => Number(taken.head.split("L")[1].split(" ")[0]);

  it.each([
    [{ type: "turnLeft", sharpness: "sharp" }, -1],
    [{ type: "turnRight", sharpness: "slight" }, 1],
    [{ type: "keep", side: "left", turnAngleDeg: 5 }, -1],
    [{ type: "exit", side: "right", turnAngleDeg: -5 }, 1],
    [{ type: "merge", side: "left" }, -1],
    [{ type: "uturn", turnAngleDeg: 179 }, -1],
    [{ type: "roundabout", turnAngleDeg: 80 }, 1],
    [{ type: "roundabout", turnAngleDeg: -95 }, -1],
    [{ type: "roundabout", turnAngleDeg: 175 }, -1],
  ])("points %o to side %i", (maneuver, side) => {
    expect(Math.sign(tipX(maneuverIcon({ turnAngleDeg: 0, ...maneuver })))).toBe(side);
  });

  it("lights only the arrow taken, on a recommended lane", () => {
    const directions = ["through", "right"];
    expect(tipX(laneIcon({ directions, recommended: true, taken: "right" }))).toBeGreaterThan(0);
    expect(laneIcon({ directions, recommended: false })).toMatchObject({
      taken: undefined,
      others: [{}, {}],
    });
  });
});
