import fc from "fast-check";
import { expect, it } from "vitest";
import { movePoint } from "../geo/coordinates";
import { lineThrough } from "../geo/measured-line";
import { finishWork } from "../map-package/work";
import { buildRoute } from "./build-route";
import { maneuverPrompt } from "./prompts";

const rarely = fc.constantFrom(false, false, false, true);
const anyRoad = fc.record({
  roadClass: fc.constantFrom(
    "motorway",
    "primary",
    "primary",
    "residential",
    "residential",
    "service",
    "ferry",
  ),
  isLink: rarely,
  isRoundabout: rarely,
  isOneWay: fc.boolean(),
  name: fc.constantFrom(undefined, "Rua Um", "Av. Brasil", "Retorno", "()", ";"),
  ref: fc.constantFrom(undefined, "BR-116", ";"),
  turnLanes: fc.constantFrom(undefined, "left|left;through|right", "reverse|slight_right||", "typo"),
  destination: fc.constantFrom(undefined, "Centro;Retorno", "?"),
});
const anyAngleDeg = fc.constantFrom(0, 0, 8, -25, 45, -60, 90, -90, 150, -175);
const anyLeg = fc.record({
  road: anyRoad,
  angleDeg: anyAngleDeg,
  lengthM: fc.constantFrom(0, 3, 10, 30, 100, 500),
  id: fc.nat(15),
  feature: fc.constantFrom(undefined, undefined, "miniRoundabout", "tollBooth"),
  branches: fc.array(
    fc.record({ angleDeg: anyAngleDeg, canEnter: fc.boolean(), hasTrafficIn: fc.boolean(), road: anyRoad }),
    { maxLength: 3 },
  ),
});

function pathOf(legs) {
  const points = [{ lat: -25, lon: -49 }];
  const features = [];
  let [bearingDeg, distanceM] = [0, 0];
  const segments = legs.map(({ road, angleDeg, lengthM, id, feature, branches }, index) => {
    bearingDeg = (bearingDeg + angleDeg + 360) % 360;
    points.push(movePoint(points[index], bearingDeg, lengthM));
    distanceM += lengthM;
    if (feature) features.push({ kind: feature, atDistanceM: distanceM });
    return {
      ...{ id, road, lengthM, startM: distanceM - lengthM, firstPoint: index, lastPoint: index + 1 },
      ...{ startBearingDeg: bearingDeg, endBearingDeg: bearingDeg, freeFlowKmh: 50 },
      branches: branches.map((branch) => ({
        ...branch,
        bearingDeg: (bearingDeg + branch.angleDeg + 360) % 360,
      })),
    };
  });
  return { line: lineThrough(points), segments, features, distanceM };
}

it("gives any path ordered steps and whole sentences", () => {
  const anyTrip = [
    fc.array(anyLeg, { minLength: 1, maxLength: 8 }),
    fc.constantFrom(undefined, 0, 180),
    fc.constantFrom("pt-BR", "en"),
  ];
  fc.assert(
    fc.property(...anyTrip, (legs, headingDeg, language) => {
      const wording = { language, units: "km", streetNamesOn: true };
      const { maneuvers } = finishWork(
        buildRoute(pathOf(legs), {
          destination: { lat: -25, lon: -49 },
          wording,
          headingDeg,
        }),
      );
      const placesM = maneuvers.flatMap(({ atDistanceM, endDistanceM }) => [atDistanceM, endDistanceM]);
      expect(placesM).toEqual([...placesM].sort((a, b) => a - b));
      expect([maneuvers[0].type, maneuvers.at(-1).type]).toEqual(["depart", "arrive"]);
      const texts = maneuvers.flatMap((maneuver) => [
        maneuver.text,
        maneuverPrompt({ maneuver, distanceM: 300 }, wording),
      ]);
      expect(texts.join("\n")).not.toMatch(/undefined|NaN| {2}| [.,]| $|Retorno/m);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
