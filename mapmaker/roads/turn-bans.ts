import type { TurnBan } from "@/lib/map-package/road-page";
import type { BuildContext } from "../package-part";
import type { TurnRule } from "../road-rules/rules";
import type { RoadCollector } from "./road-collector";
import { arcOfHalf, directionReader, halvesLeaving, type Topology } from "./topology";

/** Finds the runs of halves that a rule describes: the way in, the via ways, and the way out. */
function createRuleTracer(roads: RoadCollector, topology: Topology): (rule: TurnRule) => number[][] {
  const { tails, tailPoints, pieces } = topology;
  const pointNodes = roads.pointNodes.view();
  const directionOf = directionReader(roads, topology);
  const wayOf = (half: number): number => roads.wayIds[pieces[half >> 1]];
  const halvesOfWay = new Map<number, number[]>();
  for (let half = 0; half < tails.length; half++) {
    if (!roads.piecesOfWay.has(wayOf(half))) continue;
    if (!halvesOfWay.has(wayOf(half))) halvesOfWay.set(wayOf(half), []);
    halvesOfWay.get(wayOf(half))?.push(half);
  }
  const onward = (half: number): number[] => [...halvesLeaving(topology, tails[half ^ 1])];

  const throughWays = (run: number[], viaWayIds: readonly number[], toWayId: number): number[][] => {
    const last = run[run.length - 1];
    const hasSeenAll = viaWayIds.every((id) => run.some((half) => wayOf(half) === id));
    const exits = hasSeenAll ? onward(last).filter((half) => wayOf(half) === toWayId) : [];
    if (exits.length > 0) return exits.map((half) => [...run, half]);
    return onward(last)
      .filter((half) => viaWayIds.includes(wayOf(half)) && !run.some((seen) => seen >> 1 === half >> 1))
      .flatMap((half) => throughWays([...run, half], viaWayIds, toWayId));
  };

  const throughNode = (from: number, rule: TurnRule, viaNodeId: number): number[][] => {
    if (pointNodes[tailPoints[from ^ 1]] !== roads.indexOfViaNode.get(viaNodeId)) return [];
    const exits = onward(from).filter((half) => wayOf(half) === rule.toWayId);
    // On one way that runs through the junction, only the rule's word tells going on from turning back.
    const isAmbiguous = rule.fromWayId === rule.toWayId && exits.length > 1;
    return exits
      .filter((half) => !isAmbiguous || (half === (from ^ 1)) === rule.isUturn)
      .map((half) => [from, half]);
  };

  return (rule) =>
    (halvesOfWay.get(rule.fromWayId) ?? [])
      .flatMap((from) =>
        "nodeId" in rule.via
          ? throughNode(from, rule, rule.via.nodeId)
          : throughWays([from], rule.via.wayIds, rule.toWayId),
      )
      .filter((run) => rule.kind === "no" || run.every((half) => directionOf(half).isOpen));
}

/** Turn rules as banned sequences of arcs, by the half that each starts with. */
export function compileTurnBans(
  roads: RoadCollector,
  topology: Topology,
  context: BuildContext,
): Map<number, TurnBan[]> {
  const trace = createRuleTracer(roads, topology);
  const bans = new Map<number, TurnBan[]>();
  const ban = (run: readonly number[], { during }: TurnRule): void => {
    const arcs = run.map((half) => arcOfHalf(topology, half));
    bans.set(run[0], [...(bans.get(run[0]) ?? []), { arcs, during }]);
  };

  const traced = roads.turnRules.map((rule) => ({ rule, runs: trace(rule) }));
  // Two "only" rules from one road leave both ways open, rather than neither.
  const allowed = new Set<string>();
  for (const { rule, runs } of traced) {
    if (runs.length === 0)
      context.skip("turn restriction whose roads are missing, not for cars or do not meet");
    if (rule.kind === "no") continue;
    for (const run of runs) run.forEach((_, i) => allowed.add(`${rule.during} ${run.slice(0, i + 1)}`));
  }
  for (const { rule, runs } of traced) {
    for (const run of runs) {
      if (rule.kind === "no") {
        ban(run, rule);
        continue;
      }
      for (let length = 1; length < run.length; length++) {
        for (const half of halvesLeaving(topology, topology.tails[run[length]])) {
          const stray = [...run.slice(0, length), half];
          if (!allowed.has(`${rule.during} ${stray}`)) ban(stray, rule);
        }
      }
    }
  }
  return bans;
}
