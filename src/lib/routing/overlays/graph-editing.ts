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

/** The next free style of each page whose style columns are copies of its own, with room to grow. */
const nextStyles = new WeakMap<RoadPage, number>();

export function setStyle(page: RoadPage, index: number, kindId: number, texts: string): void {
  const arcCount = page.links.length;
  const isFirstEdit = !nextStyles.has(page);
  // A column of zeros may seem longer than it is, but no page is stored with more styles than arcs.
  const style = nextStyles.get(page) ?? Math.min(page.kindIds.length, arcCount);
  if (isFirstEdit) page.styles = withValue(page.styles, arcCount, index, 0);
  if (isFirstEdit || style >= page.kindIds.length) {
    page.kindIds = withValue(page.kindIds, style, 2 * style, 0);
    page.textIndexes = withValue(page.textIndexes, style, 2 * style, 0);
  }
  nextStyles.set(page, style + 1);
  page.kindIds[style] = kindId;
  page.textIndexes[style] = pageTexts(page).push(texts) - 1;
  page.styles[index] = style;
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
