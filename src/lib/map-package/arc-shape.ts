import { spanBearingDeg } from "../geo/coordinates";
import { type MeasuredLine, pointAlong } from "../geo/measured-line";
import type { Column } from "./columns";
import {
  BEARING_SPAN_M,
  BEARING_STEP_DEG,
  LINK_HAS_SHAPE,
  NODE_MASK,
  type RoadPage,
  SLOT_BITS,
  SLOT_MASK,
  UNITS_PER_DEGREE,
} from "./road-page";

/**
 * A shape is the points between an arc's two nodes: its size in bytes, then each point's step from
 * the one before. All are base-128 varints, and steps are zigzag-coded.
 */
function pushVarint(bytes: number[], value: number): void {
  for (; value >= 128; value >>>= 7) bytes.push((value & 127) | 128);
  bytes.push(value);
}

/** `lats` and `lons` are in units and include both nodes. */
export function storeShape(bytes: number[], lats: ArrayLike<number>, lons: ArrayLike<number>): void {
  const steps: number[] = [];
  for (let i = 1; i < lats.length - 1; i++) {
    for (const step of [lats[i] - lats[i - 1], lons[i] - lons[i - 1]]) {
      pushVarint(steps, (step << 1) ^ (step >> 31));
    }
  }
  pushVarint(bytes, steps.length);
  for (const byte of steps) bytes.push(byte);
}

/** The direction in which a line leaves its first point, in 256 steps. */
export function storeBearing(line: MeasuredLine): number {
  const ahead = pointAlong(line, BEARING_SPAN_M);
  return (
    Math.round(spanBearingDeg(line.lats[0], line.lons[0], ahead.lat, ahead.lon) / BEARING_STEP_DEG) & 255
  );
}

let position = 0;

function nextVarint(bytes: Column): number {
  let byte = bytes[position++];
  let value = byte & 127;
  for (let shift = 7; byte >= 128; shift += 7) {
    byte = bytes[position++];
    value |= (byte & 127) << shift;
  }
  return value;
}

/** Appends, in degrees, the points between the nodes of an arc that has a shape. */
export function appendShape(page: RoadPage, arc: number, lats: number[], lons: number[]): void {
  const node = (arc >> SLOT_BITS) & NODE_MASK;
  const { shapeBytes, links } = page;
  const firstArc = page.firstArcs[node];
  position = page.firstShapeBytes[node];
  for (let index = firstArc; index < firstArc + (arc & SLOT_MASK); index++) {
    if (links[index] & LINK_HAS_SHAPE) position = nextVarint(shapeBytes) + position;
  }
  const end = nextVarint(shapeBytes) + position;
  let lat = page.cornerLat + page.nodeLats[node];
  let lon = page.cornerLon + page.nodeLons[node];
  while (position < end) {
    const latStep = nextVarint(shapeBytes);
    const lonStep = nextVarint(shapeBytes);
    lat += (latStep >>> 1) ^ -(latStep & 1);
    lon += (lonStep >>> 1) ^ -(lonStep & 1);
    lats.push(lat / UNITS_PER_DEGREE - 90);
    lons.push(lon / UNITS_PER_DEGREE - 180);
  }
}
