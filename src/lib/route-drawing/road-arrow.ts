import type { FeatureCollection } from "geojson";
import { metresPerPoint } from "../camera/pose";
import type { Maneuver } from "../directions/route";
import { bearingDeg, type LatLon, movePoint, RADIANS_PER_DEGREE } from "../geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong, pointsBetween } from "../geo/measured-line";
import { areaShape, collect, lineShape, NO_SHAPES, pointShape } from "./geojson";
import { routeWidthPoints } from "./route-width";

export const ARROW_MIN_ZOOM = 13.5;
/** Clearings are points that keep labels off the arrow and the road just before it. */
const CLEAR_RUN_UP_WIDTHS = 12;
const MOST_CLEARINGS = 40;
const HEAD_WIDTHS = 1.7;
const WING_WIDTHS = 1.1;
const TILTED_STRETCH = 1.5;

/** A triangle that is even once perspective has flattened the ground along the view by `stretch`. */
function headCorners(
  neck: LatLon,
  turnDeg: number,
  viewDeg: number,
  widthM: number,
  stretch: number,
): LatLon[] {
  const turn = turnDeg * RADIANS_PER_DEGREE;
  const seenTurn = Math.atan2(Math.sin(turn), Math.cos(turn) / stretch);
  const corner = (offset: number, widths: number): LatLon => {
    const aside = movePoint(neck, viewDeg + 90, widths * widthM * Math.sin(seenTurn + offset));
    return movePoint(aside, viewDeg, stretch * widths * widthM * Math.cos(seenTurn + offset));
  };
  return [corner(-Math.PI / 2, WING_WIDTHS), corner(0, HEAD_WIDTHS), corner(Math.PI / 2, WING_WIDTHS)];
}

/** The arrow on the road through a maneuver. Its size follows the route's width, so it depends on the zoom. */
export function roadArrowShapes(
  line: MeasuredLine,
  maneuver: Maneuver,
  zoom: number,
  isTilted = false,
): FeatureCollection {
  if (maneuver.type === "depart" || maneuver.type === "arrive") return NO_SHAPES;
  const widthM = routeWidthPoints(zoom) * metresPerPoint(zoom, pointAlong(line, maneuver.atDistanceM).lat);
  const headM = HEAD_WIDTHS * widthM;
  const neckAtM = Math.min(maneuver.endDistanceM + 2 * widthM, lineLengthM(line) - headM);
  if (neckAtM <= maneuver.endDistanceM) return NO_SHAPES;

  const shaft = pointsBetween(line, Math.max(0, maneuver.atDistanceM - 3 * widthM), neckAtM);
  const neck = shaft[shaft.length - 1];
  // Square to the shaft's end, even when the road turns again under the head.
  const towardsDeg = bearingDeg(pointAlong(line, neckAtM - widthM / 2), neck);
  const approachDeg = bearingDeg(shaft[0], pointAlong(line, maneuver.atDistanceM));
  const head = headCorners(
    neck,
    towardsDeg - approachDeg,
    approachDeg,
    widthM,
    isTilted ? TILTED_STRETCH : 1,
  );
  const shapes = [
    lineShape(shaft, { part: "shaft" }),
    areaShape(head, { part: "head" }),
    ...head.map((corner) => pointShape(corner, { part: "clearing" })),
  ];
  const stepM = Math.max(1.5 * widthM, (neckAtM - maneuver.atDistanceM) / MOST_CLEARINGS);
  for (
    let atM = neckAtM + headM / 2;
    atM > maneuver.atDistanceM - CLEAR_RUN_UP_WIDTHS * widthM;
    atM -= stepM
  ) {
    shapes.push(pointShape(pointAlong(line, atM), { part: "clearing" }));
  }
  return collect(shapes);
}
