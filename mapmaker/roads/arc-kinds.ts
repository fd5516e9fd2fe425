import {
  type ArcKind,
  holdsTurnLanes,
  readArcKind,
  readArcRoad,
  SCRAP_NETWORK,
  storeArcKind,
  storeArcTexts,
} from "@/lib/map-package/arc-kind";
import { ROAD_CLASSES } from "@/lib/map-package/road";
import { type TurnBan, unitsToLat, unitsToLon } from "@/lib/map-package/road-page";
import { FEATURE_DELAY_S, FERRY_WAIT_S } from "@/lib/routing/delays";
import { passageOn } from "../road-rules/node-rules";
import type { NodeRules } from "../road-rules/rules";
import type { MeasuredSpeeds } from "../speed-model/measured-speeds";
import { modelSpeed } from "../speed-model/speed-model";
import { utcOffsetMinAt } from "../speed-model/time-zone";
import { findNetworks } from "./networks";
import { Numbering } from "./numbering";
import { ProfileTable, type Speed } from "./profile-table";
import type { RoadCollector } from "./road-collector";
import { directionReader, type Topology } from "./topology";

export interface ArcKinds {
  kinds: ArcKind[];
  profileTable: ProfileTable;
  /** By half. */
  kindIds: Int32Array;
  textIds: Int32Array;
}

/** One set of lights is often mapped at both carriageways of the road that it crosses. */
const SIGNAL_GROUP_M = 35;

const TOUCHES_PUBLIC_ROAD = 1;
const TOUCHES_LAND = 2;

/** A way's `turn:lanes` describes the junction at its end, not the side streets before it. */
const ARROWS_REACH_M = 30;

function endsNearWayEnd({ pieces, lengthsDm }: Topology, half: number): boolean {
  const step = half & 1 ? -1 : 1;
  let leftDm = 0;
  for (let edge = (half >> 1) + step; pieces[edge] === pieces[half >> 1]; edge += step) {
    if ((leftDm += lengthsDm[edge]) > 10 * ARROWS_REACH_M) return false;
  }
  return true;
}

/** Gives every half its kind and its texts. */
export function assignArcKinds(
  roads: RoadCollector,
  topology: Topology,
  bans: ReadonlyMap<number, TurnBan[]>,
  measuredSpeeds: MeasuredSpeeds | undefined,
): ArcKinds {
  const { tails, tailPoints, pieces, nodeLats, nodeLons } = topology;
  const directionOf = directionReader(roads, topology);
  const networks = findNetworks(topology, (half) => directionOf(half).isOpen);
  const pointNodes = roads.pointNodes.view();
  const ruleIds = roads.ruleIds.view();
  const textIdsByDirection = [roads.forwardTextIds.view(), roads.backwardTextIds.view()];
  const profileTable = new ProfileTable();
  const kinds = new Numbering<ArcKind>();
  const kindIds = new Int32Array(tails.length);
  const textIds = new Int32Array(tails.length);

  const hasArrows = roads.texts.values.map(holdsTurnLanes);

  const touches = new Uint8Array(topology.nodeCount);
  tails.forEach((node, half) => {
    const { road } = directionOf(half);
    if (!road.isLocalAccess) touches[node] |= TOUCHES_PUBLIC_ROAD;
    if (road.roadClass !== "ferry") touches[node] |= TOUCHES_LAND;
  });
  const rulesAtTail = (half: number): NodeRules | undefined =>
    roads.nodeRules.get(pointNodes[tailPoints[half]]);

  /** A gate node is crossed once, by the arc that arrives; private road, at each end that meets a public one. */
  const countGates = (half: number, end: NodeRules | undefined): number => {
    const { road } = directionOf(half);
    if (!road.isLocalAccess) return end && passageOn(end, road) === "localOnly" ? 1 : 0;
    return (touches[tails[half]] & TOUCHES_PUBLIC_ROAD) + (touches[tails[half ^ 1]] & TOUCHES_PUBLIC_ROAD);
  };

  const featureAtEnd = (half: number, end: NodeRules | undefined): NodeRules["feature"] => {
    if (!end?.feature || end.faces === (half & 1 ? "forward" : "backward")) return undefined;
    const isSameSignal =
      end.feature === "trafficSignal" &&
      topology.lengthsDm[half >> 1] < 10 * SIGNAL_GROUP_M &&
      rulesAtTail(half)?.feature === end.feature &&
      rulesAtTail(half)?.faces !== (half & 1 ? "forward" : "backward");
    return isSameSignal ? undefined : end.feature;
  };

  const speedOf = (half: number, lat: number, lon: number): Speed => {
    const piece = pieces[half >> 1];
    const ferryKmh = roads.ferryKmh.get(piece);
    if (ferryKmh) return profileTable.modelled(Number(ferryKmh.toPrecision(4)), 0);
    const rules = roads.rules.values[ruleIds[piece]];
    const model = modelSpeed(rules, directionOf(half).road, roads.density.surroundingsAt(lat, lon));
    const measured = measuredSpeeds?.kmhByBin(roads.wayIds[piece], (half & 1) === 0);
    return measured
      ? profileTable.measured(measured, model.freeFlowKmh, model.rushSlowdown)
      : profileTable.modelled(model.freeFlowKmh, model.rushSlowdown);
  };

  for (let half = 0; half < tails.length; half++) {
    const [tail, head] = [tails[half], tails[half ^ 1]];
    const lat = unitsToLat((nodeLats[tail] + nodeLats[head]) / 2);
    const lon = unitsToLon((nodeLons[tail] + nodeLons[head]) / 2);
    const { road, isOpen, closedDuring } = directionOf(half);
    const end = rulesAtTail(half ^ 1);
    const endFeature = featureAtEnd(half, end);
    const boardsFerry = road.roadClass === "ferry" && (touches[tail] & TOUCHES_LAND) > 0;
    const { freeFlowKmh, profileId } = speedOf(half, lat, lon);
    const utcOffsetMin = utcOffsetMinAt(lat, lon);
    const gateCount = countGates(half, end);
    const network = networks[tail] === networks[head] ? networks[tail] : SCRAP_NETWORK;
    const startsBan = bans.has(half);
    const key = `${2 * ruleIds[pieces[half >> 1]] + (half & 1)} ${freeFlowKmh} ${profileId} ${utcOffsetMin} ${gateCount} ${network} ${+startsBan}${+boardsFerry}${endFeature ?? ""}`;
    kindIds[half] = kinds.numberOf(key, () =>
      readArcKind(
        storeArcKind({
          ...road,
          isOpen,
          startsBan,
          classIndex: ROAD_CLASSES.indexOf(road.roadClass),
          speedLimitKmh: road.speedLimitKmh ?? 0,
          laneCount: road.laneCount ?? 0,
          freeFlowKmh,
          profileId,
          utcOffsetMin,
          delayS: (endFeature ? FEATURE_DELAY_S[endFeature] : 0) + (boardsFerry ? FERRY_WAIT_S : 0),
          gateCount,
          network,
          endFeature,
          closedDuring,
        }),
      ),
    );
    textIds[half] = textIdsByDirection[half & 1][pieces[half >> 1]];
    const hasEarlyArrows = hasArrows[textIds[half]] && !endsNearWayEnd(topology, half);
    if (end?.exitRef || hasEarlyArrows) {
      const texts = readArcRoad(kinds.values[kindIds[half]], roads.texts.values[textIds[half]]);
      const turnLanes = hasEarlyArrows ? undefined : texts.turnLanes;
      textIds[half] = roads.textId(storeArcTexts({ ...texts, turnLanes, exitRef: end?.exitRef }));
    }
  }

  // The two directions of a plain street differ in their key alone.
  const distinct = new Numbering<ArcKind>();
  const distinctIds = kinds.values.map((kind) => distinct.numberOf(JSON.stringify(kind), () => kind));
  return { kinds: distinct.values, profileTable, kindIds: kindIds.map((id) => distinctIds[id]), textIds };
}
