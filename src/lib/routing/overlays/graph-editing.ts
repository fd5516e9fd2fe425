import { type ArcKind, type ArcTexts, storeArcTexts } from "../../map-package/arc-kind";
import type { Column } from "../../map-package/columns";
import {
  arcIndex,
  NODE_BITS,
  pageBans,
  pageTexts,
  type RoadPage,
  SLOT_BITS,
  type TurnBan,
} from "../../map-package/road-page";
import type { RoadGraph } from "../road-graph";

export const pageIdOfArc = (arc: number): number => arc >> (SLOT_BITS + NODE_BITS);

/** Stored columns are narrow and may be shared, so an edit makes a wide copy. */
export function withValue(column: Column, length: number, index: number, value: number): Column {
  const copy = new Uint32Array(Math.max(length, index + 1));
  copy.set(column.subarray(0, length));
  copy[index] = value;
  return copy;
}

export function addKind(graph: RoadGraph, kind: ArcKind): number {
  return graph.store.kindCount + graph.edits.addedKinds.push(kind) - 1;
}

export function setStyle(page: RoadPage, index: number, kindId: number, texts: string): void {
  const arcCount = page.links.length;
  const style = Math.max(...page.styles.subarray(0, arcCount)) + 1;
  page.kindIds = withValue(page.kindIds, style, style, kindId);
  page.textIndexes = withValue(page.textIndexes, style, style, pageTexts(page).push(texts) - 1);
  page.styles = withValue(page.styles, arcCount, index, style);
  page.roads[style] = undefined;
}

export function restyleArc(graph: RoadGraph, arc: number, kind: Partial<ArcKind>, texts?: ArcTexts): void {
  const kindId = addKind(graph, { ...graph.kind(arc), ...kind });
  const storedTexts = storeArcTexts({ ...graph.road(arc), ...texts });
  graph.editPage(pageIdOfArc(arc), (page) => setStyle(page, arcIndex(page, arc), kindId, storedTexts));
}

/** Replaces the bans that start with an arc. */
export function setBans(graph: RoadGraph, arc: number, bans: readonly TurnBan[]): void {
  restyleArc(graph, arc, { startsBan: true });
  graph.editPage(pageIdOfArc(arc), (page) => {
    page.bans = [...pageBans(page).filter((ban) => ban.arcs[0] !== arc), ...bans];
  });
}
