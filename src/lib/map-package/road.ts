/** From most to least important. Packages store the index, so new classes go last. */
export const ROAD_CLASSES = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "livingStreet",
  "service",
  "track",
  "ferry",
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];

export interface RoadFlags {
  isLink: boolean;
  isRoundabout: boolean;
  isOneWay: boolean;
  isToll: boolean;
  isUnpaved: boolean;
  isBridge: boolean;
  isTunnel: boolean;
  /** Private, for residents, or a driveway or parking aisle: only for starting or ending a trip. */
  isLocalAccess: boolean;
}

/** A stretch of road as seen in one direction of travel. Text fields hold OSM's values as mapped. */
export interface Road extends RoadFlags {
  roadClass: RoadClass;
  speedLimitKmh?: number;
  /** Lanes in this direction. */
  laneCount?: number;
  name?: string;
  /** Road numbers, separated by semicolons: "BR-116;SP-330". */
  ref?: string;
  /** `turn:lanes` for this direction. Only the segments that end at or near the OSM way's end have it. */
  turnLanes?: string;
  destination?: string;
  destinationRef?: string;
}
