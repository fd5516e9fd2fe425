import { type Road, ROAD_CLASSES, type RoadFlags } from "./road";
import type { WeekSpan } from "./week-time";

export const FEATURE_KINDS = ["trafficSignal", "speedBump", "tollBooth", "gate", "miniRoundabout"] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

/** Parts of the network are numbered from the largest; every other road has this number. */
export const SCRAP_NETWORK = 255;

/** All that an arc has besides its shape and its texts. Millions of arcs share some thousands of kinds. */
export interface ArcKind extends RoadFlags {
  isOpen: boolean;
  /** Some banned sequence of arcs starts with this one. */
  startsBan: boolean;
  classIndex: number;
  /** 0 when unknown, like `laneCount`. */
  speedLimitKmh: number;
  laneCount: number;
  freeFlowKmh: number;
  profileId: number;
  utcOffsetMin: number;
  /** Of the feature at its end, and of waiting for a ferry. */
  delayS: number;
  /** Borders of private ground that the arc crosses. */
  gateCount: number;
  /** The part of the network in which every road leads to every other. */
  network: number;
  endFeature: FeatureKind | undefined;
  closedDuring: readonly WeekSpan[] | undefined;
  /** Live traffic, which only overlays set. */
  jams: readonly Jam[] | undefined;
}

export interface Jam {
  delayS: number;
  untilS: number;
}

export type StoredArcKind = [
  flags: number,
  classIndex: number,
  speedLimitKmh: number,
  laneCount: number,
  freeFlowKmh: number,
  profileId: number,
  utcOffsetMin: number,
  delayS: number,
  gateCount: number,
  network: number,
  endFeature: number,
  closedDuring?: readonly WeekSpan[],
];

export const KINDS_PER_ROW = 32;

export function storeArcKind(kind: Omit<ArcKind, "jams">): StoredArcKind {
  const flags = [
    kind.isOpen,
    kind.isLink,
    kind.isRoundabout,
    kind.isOneWay,
    kind.isToll,
    kind.isUnpaved,
    kind.isBridge,
    kind.isTunnel,
    kind.isLocalAccess,
    kind.startsBan,
  ].reduce((bits, isSet, i) => (isSet ? bits | (1 << i) : bits), 0);
  const stored: StoredArcKind = [
    flags,
    kind.classIndex,
    kind.speedLimitKmh,
    kind.laneCount,
    kind.freeFlowKmh,
    kind.profileId,
    kind.utcOffsetMin,
    kind.delayS,
    kind.gateCount,
    kind.network,
    kind.endFeature ? FEATURE_KINDS.indexOf(kind.endFeature) + 1 : 0,
  ];
  if (kind.closedDuring) stored[11] = kind.closedDuring;
  return stored;
}

export function readArcKind(stored: StoredArcKind): ArcKind {
  const flags = stored[0];
  return {
    isOpen: (flags & 1) > 0,
    isLink: (flags & 2) > 0,
    isRoundabout: (flags & 4) > 0,
    isOneWay: (flags & 8) > 0,
    isToll: (flags & 16) > 0,
    isUnpaved: (flags & 32) > 0,
    isBridge: (flags & 64) > 0,
    isTunnel: (flags & 128) > 0,
    isLocalAccess: (flags & 256) > 0,
    startsBan: (flags & 512) > 0,
    classIndex: stored[1],
    speedLimitKmh: stored[2],
    laneCount: stored[3],
    freeFlowKmh: stored[4],
    profileId: stored[5],
    utcOffsetMin: stored[6],
    delayS: stored[7],
    gateCount: stored[8],
    network: stored[9],
    endFeature: stored[10] > 0 ? FEATURE_KINDS[stored[10] - 1] : undefined,
    closedDuring: stored[11],
    jams: undefined,
  };
}

/** An arc's texts are one string of these fields; a page's strings are one text. */
const TEXT_FIELDS = ["name", "ref", "turnLanes", "destination", "destinationRef", "exitRef"] as const;
const FIELD_SEPARATOR = "\t";
export const TEXT_SEPARATOR = "\n";

export type ArcTexts = Partial<Record<(typeof TEXT_FIELDS)[number], string>>;

/** An arc's road, with the number of the exit at its end. */
export type ArcRoad = Road & ArcTexts;

export function storeArcTexts(texts: ArcTexts): string {
  return TEXT_FIELDS.map((field) => texts[field]?.replace(/[\s\0]+/g, " ") ?? "")
    .join(FIELD_SEPARATOR)
    .trimEnd();
}

export function holdsTurnLanes(storedTexts: string): boolean {
  return !!storedTexts.split(FIELD_SEPARATOR)[TEXT_FIELDS.indexOf("turnLanes")];
}

export function readArcRoad(kind: ArcKind, storedTexts: string): ArcRoad {
  const fields = storedTexts.split(FIELD_SEPARATOR);
  return {
    roadClass: ROAD_CLASSES[kind.classIndex],
    isLink: kind.isLink,
    isRoundabout: kind.isRoundabout,
    isOneWay: kind.isOneWay,
    isToll: kind.isToll,
    isUnpaved: kind.isUnpaved,
    isBridge: kind.isBridge,
    isTunnel: kind.isTunnel,
    isLocalAccess: kind.isLocalAccess,
    speedLimitKmh: kind.speedLimitKmh || undefined,
    laneCount: kind.laneCount || undefined,
    name: fields[0] || undefined,
    ref: fields[1] || undefined,
    turnLanes: fields[2] || undefined,
    destination: fields[3] || undefined,
    destinationRef: fields[4] || undefined,
    exitRef: fields[5] || undefined,
  };
}
