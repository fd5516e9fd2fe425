import { type ArcRoad, TEXT_SEPARATOR } from "./arc-kind";
import { type Column, packColumns, unpackColumns } from "./columns";
import type { WeekSpan } from "./week-time";

/**
 * The road graph is cut into pages of neighbouring nodes. A node's id is its page and its place
 * there. An arc is one direction of the road between two nodes, open or not; its id is the node
 * that it leaves and its slot there, and its twin runs the other way.
 */
export const NODE_BITS = 8;
export const NODES_PER_PAGE = 1 << NODE_BITS;
export const NODE_MASK = NODES_PER_PAGE - 1;
export const SLOT_BITS = 4;
export const SLOTS_PER_NODE = 1 << SLOT_BITS;
export const SLOT_MASK = SLOTS_PER_NODE - 1;

/** Coordinates are whole units of 0.44 m, counted from the south pole and the date line. */
export const UNITS_PER_DEGREE = 250_000;
export const latToUnits = (lat: number): number => Math.round((lat + 90) * UNITS_PER_DEGREE);
export const lonToUnits = (lon: number): number => Math.round((lon + 180) * UNITS_PER_DEGREE);
export const unitsToLat = (units: number): number => units / UNITS_PER_DEGREE - 90;
export const unitsToLon = (units: number): number => units / UNITS_PER_DEGREE - 180;

export const BEARING_STEP_DEG = 360 / 256;
/** Long enough to see past a kerb's rounding, short enough to miss the next bend. */
export const BEARING_SPAN_M = 20;

/** A link is the twin's id, with a page-relative node, above two flags. */
export const LINK_FLAG_BITS = 2;
/** The arc runs in its way's direction, and its node holds the shape. */
export const LINK_IS_FORWARD = 1;
export const LINK_HAS_SHAPE = 2;

/** A rise joins a node to a higher one in the hierarchy, for travel up, down or both. */
export const RISE_UP = 1;
export const RISE_DOWN = 2;
export const RISE_FLAG_BITS = 2;

/** The share of the nodes that stands first in the upper pages: the top of the hierarchy. */
export const CORE_SHARE = 0.002;

/** A reach is stored as the next power of this, in seconds. */
export const REACH_BASE = 1.25;

/** Arcs that may not be driven one after another: two for a ban via a node, more for one via ways. */
export interface TurnBan {
  arcs: readonly number[];
  during?: readonly WeekSpan[];
}

export interface PageColumns<List> {
  /** By node, in units from the page's corner. */
  nodeLats: List;
  nodeLons: List;
  /** By node, and one more: where its arcs start. `firstShapeBytes` and `firstRises` work alike. */
  firstArcs: List;
  /** By arc. */
  links: List;
  bearings: List;
  lengthsDm: List;
  styles: List;
  /** By style. */
  kindIds: List;
  textIndexes: List;
  /** A page-relative node below `NODES_PER_PAGE` is the page's own; the rest index this list. */
  foreignNodes: List;
  firstShapeBytes: List;
  shapeBytes: List;
  /** By node: how far from both ends of a fastest route it can lie. */
  reaches: List;
  firstRises: List;
  /** By rise. Times are in `riseUnitS`: free flow, what the peak adds, and what each avoid option adds. */
  rises: List;
  riseTimes: List;
  riseRushes: List;
  riseTolls: List;
  riseUnpaveds: List;
  riseGates: List;
  /** The top of the hierarchy has pages of its own, whose nodes stand for these road nodes. */
  roadNodes: List;
}

export interface PageHeader {
  cornerLat: number;
  cornerLon: number;
  utcOffsetMin: number;
  riseUnitS: number;
}

export interface RoadPage extends PageHeader, PageColumns<Column> {
  id: number;
  firstNode: number;
  byteCount: number;
  /** Strings as stored, until first asked for. */
  texts: string | string[];
  bans: string | TurnBan[];
  /** By style, filled as they are asked for. */
  roads: (ArcRoad | undefined)[];
}

export interface StoredPage {
  data: Uint8Array;
  texts: string;
  bans: string;
}

/** In stored order. */
export function emptyPageColumns(): PageColumns<number[]> {
  return {
    nodeLats: [],
    nodeLons: [],
    firstArcs: [0],
    links: [],
    bearings: [],
    lengthsDm: [],
    styles: [],
    kindIds: [],
    textIndexes: [],
    foreignNodes: [],
    firstShapeBytes: [0],
    shapeBytes: [],
    reaches: [],
    firstRises: [0],
    rises: [],
    riseTimes: [],
    riseRushes: [],
    riseTolls: [],
    riseUnpaveds: [],
    riseGates: [],
    roadNodes: [],
  };
}

const COLUMN_NAMES = Object.keys(emptyPageColumns()) as (keyof PageColumns<unknown>)[];
const MINUTES_PER_DAY = 1440;

export function storePage(
  header: PageHeader,
  columns: PageColumns<number[]>,
  texts: readonly string[],
  bans: readonly TurnBan[],
): StoredPage {
  const { cornerLat, cornerLon, utcOffsetMin, riseUnitS } = header;
  const numbers = [cornerLat, cornerLon, utcOffsetMin + MINUTES_PER_DAY, Math.round(riseUnitS * 10)];
  return {
    data: packColumns([numbers, ...COLUMN_NAMES.map((name) => columns[name])]),
    texts: texts.join(TEXT_SEPARATOR),
    bans: JSON.stringify(bans),
  };
}

/** Spelled out, so that every page has one shape for the JavaScript engine. */
export function readPage(id: number, { data, texts, bans }: StoredPage): RoadPage {
  const columns = unpackColumns(data, COLUMN_NAMES.length + 1);
  const numbers = columns[0];
  return {
    id,
    firstNode: id << NODE_BITS,
    byteCount: data.length + 2 * texts.length,
    texts,
    bans,
    roads: [],
    cornerLat: numbers[0],
    cornerLon: numbers[1],
    utcOffsetMin: numbers[2] - MINUTES_PER_DAY,
    riseUnitS: numbers[3] / 10,
    nodeLats: columns[1],
    nodeLons: columns[2],
    firstArcs: columns[3],
    links: columns[4],
    bearings: columns[5],
    lengthsDm: columns[6],
    styles: columns[7],
    kindIds: columns[8],
    textIndexes: columns[9],
    foreignNodes: columns[10],
    firstShapeBytes: columns[11],
    shapeBytes: columns[12],
    reaches: columns[13],
    firstRises: columns[14],
    rises: columns[15],
    riseTimes: columns[16],
    riseRushes: columns[17],
    riseTolls: columns[18],
    riseUnpaveds: columns[19],
    riseGates: columns[20],
    roadNodes: columns[21],
  };
}

export function pageTexts(page: RoadPage): string[] {
  if (typeof page.texts === "string") page.texts = page.texts.split(TEXT_SEPARATOR);
  return page.texts;
}

export function pageBans(page: RoadPage): TurnBan[] {
  if (typeof page.bans === "string") page.bans = JSON.parse(page.bans) as TurnBan[];
  return page.bans;
}

export function absoluteNode(page: RoadPage, relativeNode: number): number {
  return relativeNode < NODES_PER_PAGE
    ? page.firstNode + relativeNode
    : page.foreignNodes[relativeNode - NODES_PER_PAGE];
}

/** Where an arc stands in its page's columns. */
export function arcIndex(page: RoadPage, arc: number): number {
  return page.firstArcs[(arc >> SLOT_BITS) & NODE_MASK] + (arc & SLOT_MASK);
}

export function twinAt(page: RoadPage, index: number): number {
  const link = page.links[index] >> LINK_FLAG_BITS;
  return (absoluteNode(page, link >> SLOT_BITS) << SLOT_BITS) | (link & SLOT_MASK);
}
