import { expect, it } from "vitest";
import { ORIGIN, routeOfLegs } from "../camera/testing/drive";
import { distanceM, movePoint } from "../geo/coordinates";
import { bearingAlongDeg, lineThrough, projectOnLine } from "../geo/measured-line";
import { traceRoad } from "./trace-road";

it("traces a winding block from junction to junction, and not the road that goes on from it", async () => {
  const { line, destination } = routeOfLegs([
    [0, 80],
    [40, 60],
    [75, 90],
  ]);
  const lines = [line, lineThrough([destination, movePoint(destination, 75, 300)])];
  const roadsNear = async (point, radiusM) =>
    lines
      .map((each, index) => {
        const spot = projectOnLine(each, point);
        return { ...spot, segmentId: 2 * index, bearingDeg: bearingAlongDeg(each, spot.alongM) };
      })
      .filter(({ offsetM }) => offsetM <= radiusM)
      .sort((a, b) => a.offsetM - b.offsetM);

  const road = await traceRoad(roadsNear, movePoint(ORIGIN, 15, 60));
  expect(distanceM(road[0], ORIGIN)).toBeLessThan(1);
  expect(distanceM(road.at(-1), destination)).toBeLessThan(1);
  expect(await traceRoad(roadsNear, movePoint(ORIGIN, 180, 100))).toBeUndefined();
});
