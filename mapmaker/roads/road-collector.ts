import { spanM } from "@/lib/geo/coordinates";
import { storeArcTexts } from "@/lib/map-package/arc-kind";
import { latToUnits, lonToUnits } from "@/lib/map-package/road-page";
import type { OsmConsumer, OsmNode, OsmRelation, OsmWay, Tags } from "../osm/osm-elements";
import type { BuildContext } from "../package-part";
import { readNodeRules } from "../road-rules/node-rules";
import type { DirectionRules, NodeRules, TurnRule, WayRules } from "../road-rules/rules";
import { readTurnRules } from "../road-rules/turn-rules";
import { readWayRules } from "../road-rules/way-rules";
import { RoadDensity } from "../speed-model/road-density";
import { IntList } from "./int-list";
import { Numbering } from "./numbering";

function withoutTexts(direction: DirectionRules): DirectionRules {
  const {
    name: _name,
    ref: _ref,
    turnLanes: _lanes,
    destination: _to,
    destinationRef: _toRef,
    ...road
  } = direction.road;
  return { ...direction, road };
}

/**
 * Keeps the drivable ways in flat lists. A way that misses nodes is kept as several pieces.
 * Rules and texts repeat across the country, so each is kept once.
 */
export class RoadCollector implements OsmConsumer {
  readonly pointNodes = new IntList();
  readonly pointLats = new IntList();
  readonly pointLons = new IntList();
  /** By piece. */
  readonly endPoints = new IntList();
  readonly ruleIds = new IntList();
  readonly forwardTextIds = new IntList();
  readonly backwardTextIds = new IntList();
  readonly wayIds: number[] = [];
  /** The speed that a ferry's timetable implies, by piece. */
  readonly ferryKmh = new Map<number, number>();

  readonly rules = new Numbering<WayRules>();
  readonly texts = new Numbering<string>();
  readonly density = new RoadDensity();
  readonly nodeRules = new Map<number, NodeRules>();
  /** By node index: 0 off the roads, 1 inside one piece, 2 where pieces end or meet or a rule applies. */
  nodeUses = new Uint8Array(0);

  readonly turnRules: TurnRule[] = [];
  /** For the ways and nodes that turn rules name. */
  readonly piecesOfWay = new Map<number, number[]>();
  readonly indexOfViaNode = new Map<number, number>();

  constructor(protected readonly context: BuildContext) {}

  relation(relation: OsmRelation): void {
    const rules = readTurnRules(relation);
    if ("broken" in rules) return this.context.skip(rules.broken);
    for (const rule of rules) {
      this.turnRules.push(rule);
      const viaWayIds = "wayIds" in rule.via ? rule.via.wayIds : [];
      for (const id of [rule.fromWayId, ...viaWayIds, rule.toWayId]) this.piecesOfWay.set(id, []);
      if ("nodeId" in rule.via) this.indexOfViaNode.set(rule.via.nodeId, -1);
    }
  }

  wantsWay(_id: number, tags: Tags): boolean {
    return readWayRules(tags) !== undefined;
  }

  begin(wayNodeCount: number): void {
    this.nodeUses = new Uint8Array(wayNodeCount);
  }

  node(node: OsmNode, nodeIndex: number): void {
    const rules = nodeIndex >= 0 ? readNodeRules(node.tags) : undefined;
    if (!rules) return;
    this.nodeRules.set(nodeIndex, rules);
    this.nodeUses[nodeIndex] = 1;
  }

  way(way: OsmWay): void {
    const rules = readWayRules(way.tags);
    if (!rules) return;
    const firstPiece = this.wayIds.length;
    let lengthM = 0;
    let run: number[] = [];
    for (let i = 0; i <= way.lats.length; i++) {
      if (i < way.lats.length && !Number.isNaN(way.lats[i])) {
        if (i === 0 || way.nodeIndexes[i] !== way.nodeIndexes[i - 1]) run.push(i);
      } else {
        if (run.length > 1) lengthM += this.addPiece(way, rules, run);
        run = [];
      }
    }
    const isWhole = !way.lats.some(Number.isNaN);
    if (rules.ferryDurationS && isWhole && lengthM > 0) {
      this.ferryKmh.set(firstPiece, (3.6 * lengthM) / rules.ferryDurationS);
    }
  }

  private addPiece(way: OsmWay, rules: WayRules, run: readonly number[]): number {
    const { lats, lons, nodeIndexes } = way;
    const pieces = this.piecesOfWay.get(way.id);
    pieces?.push(this.wayIds.length);
    let lengthM = 0;
    run.forEach((i, place) => {
      const index = nodeIndexes[i];
      const isEnd = place === 0 || place === run.length - 1;
      this.nodeUses[index] = isEnd || this.nodeUses[index] > 0 ? 2 : 1;
      this.pointNodes.push(index);
      this.pointLats.push(latToUnits(lats[i]));
      this.pointLons.push(lonToUnits(lons[i]));
      if (pieces && this.indexOfViaNode.has(way.nodeIds[i])) this.indexOfViaNode.set(way.nodeIds[i], index);
      if (place === 0) return;
      const stepM = spanM(lats[i - 1], lons[i - 1], lats[i], lons[i]);
      this.density.add((lats[i - 1] + lats[i]) / 2, (lons[i - 1] + lons[i]) / 2, stepM, rules.forward.road);
      lengthM += stepM;
    });
    const bare = { ...rules, forward: withoutTexts(rules.forward), backward: withoutTexts(rules.backward) };
    this.endPoints.push(this.pointNodes.length);
    this.wayIds.push(way.id);
    this.ruleIds.push(this.rules.numberOf(JSON.stringify(bare), () => bare));
    this.forwardTextIds.push(this.textId(storeArcTexts(rules.forward.road)));
    this.backwardTextIds.push(this.textId(storeArcTexts(rules.backward.road)));
    return lengthM;
  }

  textId(text: string): number {
    return this.texts.numberOf(text, () => text);
  }
}
