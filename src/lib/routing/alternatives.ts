import { SLOT_BITS, SLOT_MASK } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import { CostEstimates } from "./estimates/cost-estimates";
import { RiseCosts } from "./estimates/rise-costs";
import { isOpenAt, Junction, NO_ENTRY, type PendingBan } from "./junction";
import type { ArcPath } from "./leg";
import { searchLeg } from "./search-leg";
import type { TripCosts } from "./trip-costs";

const MAX_COUNT = 2;
export const MAX_SLOWER_SHARE = 0.3;
const MAX_SHARED_SHARE = 0.7;
/** A detour is worth showing when this much of it is the fastest way both from the start and to the end. */
const MIN_PLATEAU_SHARE = 0.15;
const PLATEAU_TOLERANCE = 0.002;
/** Bounds on the work: arcs walked to judge candidates, and real searches. */
const MAX_WALKED_ARCS = 15_000;
const MAX_SEARCHES = 4;
const SHORT_ROUTE_NODES = 60;
const ARCS_PER_SLICE = 128;

interface Detour {
  viaArc: number;
  /** The arcs off the fastest route. */
  arcs: number[];
  score: number;
}

/** Follows the estimates downhill from a node until the fastest route is met. Arcs point away from the node. */
function* walk(
  costs: TripCosts,
  estimates: CostEstimates,
  isBackward: boolean,
  from: number,
  goals: ReadonlyMap<number, number>,
  epochS: number,
): Work<number[] | undefined> {
  const { graph } = costs;
  const arcs: number[] = [];
  const seen = new Set([from]);
  for (let node = from; !goals.has(node);) {
    let [best, bestS] = [-1, Infinity];
    const clockS = epochS + (isBackward ? 1 : -1) * estimates.timeS(node);
    for (const arc of graph.arcsLeaving(node)) {
      const driven = isBackward ? graph.twin(arc) : arc;
      if (!graph.kind(driven).isOpen || seen.has(graph.head(arc))) continue;
      const costS = costs.arcCostS(driven, clockS) + estimates.costS(graph.head(arc));
      if (costS < bestS) [best, bestS] = [arc, costS];
    }
    if (best < 0) return undefined;
    node = graph.head(best);
    seen.add(node);
    if (arcs.push(best) % ARCS_PER_SLICE === 0) yield;
  }
  return arcs;
}

/** Detours through the nodes at which the climbs from both ends of the trip meet. */
function* findDetours(costs: TripCosts, fastest: ArcPath, departS: number): Work<Detour[]> {
  const { graph } = costs;
  const alongM = new Map<number, number>();
  let totalM = 0;
  for (const arc of fastest.arcs.slice(0, -1)) alongM.set(graph.head(arc), (totalM += graph.lengthM(arc)));
  const [first, last] = [graph.head(fastest.arcs[0]), fastest.arcs[fastest.arcs.length - 1] >> SLOT_BITS];
  const arrivalS = departS + fastest.timeS;
  const fromStart = yield* CostEstimates.from(new RiseCosts(costs, "start", departS), [
    { node: first, costS: 0, timeS: 0 },
  ]);
  const toEnd = yield* CostEstimates.from(new RiseCosts(costs, "end", arrivalS), [
    { node: last, costS: 0, timeS: 0 },
  ]);
  const throughS = (node: number): number => fromStart.costS(node) + toEnd.costS(node);
  const bestS = throughS(first);
  const isNear = (costS: number): boolean => costS <= bestS + MAX_SLOWER_SHARE * fastest.timeS;
  const arcS = (arc: number): number => costs.arcCostS(arc, departS + fromStart.timeS(arc >> SLOT_BITS));
  const taken = new Set(fastest.arcs);
  const candidates: { viaArc: number; viaS: number }[] = [];
  // A short route also tries each of its side roads, which may lie below the climbs.
  const sideNodes = alongM.size <= SHORT_ROUTE_NODES ? [...alongM.keys()] : [];
  for (const storedId of [...fromStart.climbed, ...toEnd.climbed, ...sideNodes]) {
    yield;
    if (!isNear(throughS(storedId))) continue;
    const node = graph.roadNode(storedId);
    const exits = graph
      .arcsLeaving(node)
      .filter((arc) => graph.kind(arc).isOpen && !taken.has(arc) && !taken.has(graph.twin(arc)))
      .map((viaArc) => ({
        viaArc,
        viaS: fromStart.costS(node) + arcS(viaArc) + toEnd.costS(graph.head(viaArc)),
      }))
      .sort((a, b) => a.viaS - b.viaS);
    candidates.push(...exits.slice(0, alongM.has(node) ? MAX_COUNT : 1).filter(({ viaS }) => isNear(viaS)));
  }

  const detours: Detour[] = [];
  const judged = new Set<number>();
  let walkedArcs = 0;
  for (const { viaArc, viaS } of candidates.sort((a, b) => a.viaS - b.viaS)) {
    if (judged.has(viaArc)) continue;
    judged.add(viaArc);
    const before = yield* walk(costs, fromStart, true, viaArc >> SLOT_BITS, alongM, departS);
    const after = yield* walk(costs, toEnd, false, graph.head(viaArc), alongM, arrivalS);
    if (!before || !after) continue;
    const arcs = [...before.map((arc) => graph.twin(arc)).reverse(), viaArc, ...after];
    let [lengthM, plateauM] = [0, 0];
    for (const arc of arcs) {
      // The plateau ends partway along an arc, where turning back becomes quicker.
      const savingS = viaS - Math.min(throughS(arc >> SLOT_BITS), throughS(graph.head(arc)));
      const isOnPlateau = savingS < PLATEAU_TOLERANCE * bestS;
      if (isOnPlateau) judged.add(arc);
      lengthM += graph.lengthM(arc);
      plateauM += graph.lengthM(arc) * (isOnPlateau ? 1 : Math.max(0, 1 - savingS / arcS(arc)));
    }
    const bypassedM =
      (alongM.get(graph.head(arcs[arcs.length - 1])) ?? 0) - (alongM.get(arcs[0] >> SLOT_BITS) ?? 0);
    const sharedShare = 1 - bypassedM / totalM;
    const plateauShare = plateauM / lengthM;
    const doublesBack = [before[0], after[0]].some((arc) => arc === viaArc || arc === graph.twin(viaArc));
    if (!doublesBack && sharedShare <= MAX_SHARED_SHARE && plateauShare >= MIN_PLATEAU_SHARE) {
      // These estimates know no closures, and the closed way itself would otherwise come first.
      const isCut = arcs.some((arc) => !isOpenAt(graph.kind(arc), departS));
      detours.push({
        viaArc,
        arcs,
        score: (3 * viaS) / bestS + sharedShare - plateauShare / 2 + Number(isCut),
      });
    }
    if ((walkedArcs += arcs.length) > MAX_WALKED_ARCS) break;
    yield;
  }
  return detours.sort((a, b) => a.score - b.score);
}

/** Two legs may each be legal and still break a ban where they meet, or come back to a junction. */
function* isSound({ graph }: TripCosts, arcs: readonly number[], departS: number): Work<boolean> {
  const junction = new Junction(graph);
  let pending: PendingBan[] | undefined;
  for (let i = 1; i < arcs.length; i++) {
    junction.arriveBy(arcs[i - 1], departS, pending);
    if (junction.delaysS[arcs[i] & SLOT_MASK] === NO_ENTRY) return false;
    pending = junction.pendingAfter(arcs[i] & SLOT_MASK);
    if (i % ARCS_PER_SLICE === 0) yield;
  }
  return new Set(arcs.slice(1).map((arc) => arc >> SLOT_BITS)).size === arcs.length - 1;
}

function* pathVia(
  costs: TripCosts,
  fastest: ArcPath,
  viaArc: number,
  departS: number,
): Work<ArcPath | undefined> {
  const start = { arc: fastest.arcs[0], share: fastest.startShare, penaltyS: 0 };
  const end = { arc: fastest.arcs[fastest.arcs.length - 1], share: fastest.endShare };
  const via = { arc: viaArc, share: 0, penaltyS: 0 };
  const there = (yield* searchLeg(costs, { starts: [start], ends: [via], departS })).path;
  const onward =
    there && (yield* searchLeg(costs, { starts: [via], ends: [end], departS: departS + there.timeS })).path;
  if (!there || !onward) return undefined;
  const arcs = [...there.arcs, ...onward.arcs.slice(1)];
  const path = { ...fastest, arcs, timeS: there.timeS + onward.timeS, costS: there.costS + onward.costS };
  return (yield* isSound(costs, arcs, departS)) ? path : undefined;
}

/** Up to two other routes that are little slower, mostly on other roads, and free of pointless detours. */
export function* findAlternatives(costs: TripCosts, fastest: ArcPath, departS: number): Work<ArcPath[]> {
  if (fastest.arcs.length < 3) return [];
  const drivenM = (arc: number, { arcs, startShare, endShare }: ArcPath): number =>
    costs.graph.lengthM(arc) *
    (arc === arcs[0] ? 1 - startShare : arc === arcs[arcs.length - 1] ? endShare : 1);
  const sumM = (arcs: readonly number[]): number => arcs.reduce((sum, arc) => sum + drivenM(arc, fastest), 0);
  const overlaps = (arcs: readonly number[], other: ArcPath): boolean => {
    const taken = new Set(other.arcs);
    return (
      sumM(arcs.filter((arc) => taken.has(arc))) > MAX_SHARED_SHARE * Math.min(sumM(arcs), sumM(other.arcs))
    );
  };

  const found: ArcPath[] = [];
  let searches = 0;
  for (const detour of yield* findDetours(costs, fastest, departS)) {
    if (found.some((other) => overlaps(detour.arcs, other))) continue;
    const path = yield* pathVia(costs, fastest, detour.viaArc, departS);
    const isClose = path && path.timeS <= (1 + MAX_SLOWER_SHARE) * fastest.timeS;
    if (isClose && ![fastest, ...found].some((other) => overlaps(path.arcs, other))) found.push(path);
    if (found.length === MAX_COUNT || ++searches === MAX_SEARCHES) break;
  }
  return found.sort((a, b) => a.timeS - b.timeS);
}
