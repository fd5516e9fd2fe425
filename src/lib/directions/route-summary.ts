import type { Road } from "../map-package/road";
import type { RoadPath } from "../routing/road-path";
import { labelOf, roadNumberOf } from "./road-names";
import type { Route } from "./route";
import { LENGTHS_M } from "./thresholds";

export type RouteSummary = Pick<Route, "viaName" | "hasTolls" | "hasFerry" | "unpavedM">;

/** The road followed farthest, of those that set the path apart from its rivals. */
function mainRoadOf({ segments, distanceM }: RoadPath, rivals: readonly Route[]): string | undefined {
  const isLong = distanceM > LENGTHS_M.longRoute;
  const sharedIds = new Set(rivals.flatMap((rival) => rival.segments.map(({ id }) => id)));
  const lengthsM = new Map<string, number>();
  let mainRoad: string | undefined;
  let longestM = 0;
  const count = (road: Road, runM: number): void => {
    const label = (isLong ? roadNumberOf(road) : undefined) ?? labelOf(road);
    if (!label || rivals.some(({ viaName }) => viaName === label)) return;
    const totalM = (lengthsM.get(label) ?? 0) + runM;
    lengthsM.set(label, totalM);
    if (totalM <= longestM) return;
    longestM = totalM;
    mainRoad = label;
  };

  let runM = 0;
  for (let i = 0; i < segments.length; i++) {
    const { id, road, lengthM } = segments[i];
    if (rivals.length === 0 || !sharedIds.has(id)) runM += lengthM;
    const next = i + 1 < segments.length ? segments[i + 1].road : undefined;
    if (next && next.name === road.name && next.ref === road.ref) continue;
    count(road, runM);
    runM = 0;
  }
  return mainRoad;
}

/** What the preview says about a route as a whole. */
export function summarise(path: RoadPath, rivals: readonly Route[]): RouteSummary {
  const summary: RouteSummary = {
    viaName: mainRoadOf(path, rivals) ?? mainRoadOf(path, []),
    hasTolls: path.features.some(({ kind }) => kind === "tollBooth"),
    hasFerry: false,
    unpavedM: 0,
  };
  path.segments.forEach(({ road, lengthM }) => {
    if (road.isToll) summary.hasTolls = true;
    if (road.roadClass === "ferry") summary.hasFerry = true;
    if (road.isUnpaved) summary.unpavedM += lengthM;
  });
  return summary;
}
