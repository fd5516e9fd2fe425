import type { Road } from "../map-package/road";
import type { RoadPath } from "../routing/road-path";
import { labelOf, roadNumberOf } from "./road-names";
import type { Route } from "./route";
import { LENGTHS_M } from "./thresholds";

export type RouteSummary = Pick<Route, "viaName" | "hasTolls" | "hasFerry" | "unpavedM">;

/** What the preview says about a route as a whole. */
export function summarise({ segments, features, distanceM }: RoadPath): RouteSummary {
  const isLong = distanceM > LENGTHS_M.longRoute;
  const summary: RouteSummary = {
    viaName: undefined,
    hasTolls: features.some(({ kind }) => kind === "tollBooth"),
    hasFerry: false,
    unpavedM: 0,
  };
  const lengthsM = new Map<string, number>();
  let longestM = 0;
  const count = (road: Road, runM: number): void => {
    const label = (isLong ? roadNumberOf(road) : undefined) ?? labelOf(road);
    if (!label) return;
    const totalM = (lengthsM.get(label) ?? 0) + runM;
    lengthsM.set(label, totalM);
    if (totalM <= longestM) return;
    longestM = totalM;
    summary.viaName = label;
  };

  let runM = 0;
  for (let i = 0; i < segments.length; i++) {
    const { road, lengthM } = segments[i];
    if (road.isToll) summary.hasTolls = true;
    if (road.roadClass === "ferry") summary.hasFerry = true;
    if (road.isUnpaved) summary.unpavedM += lengthM;
    runM += lengthM;
    const next = i + 1 < segments.length ? segments[i + 1].road : undefined;
    if (next && next.name === road.name && next.ref === road.ref) continue;
    count(road, runM);
    runM = 0;
  }
  return summary;
}
