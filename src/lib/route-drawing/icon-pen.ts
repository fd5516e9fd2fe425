import type { ScreenPoint } from "../camera/pose";
import { RADIANS_PER_DEGREE } from "../geo/coordinates";

/** One move of a pen that starts at the origin, pointing up. A positive angle is to the right. */
export interface Step {
  length: number;
  angleDeg: number;
  isHidden?: boolean;
}

export const straight = (length: number): Step => ({ length, angleDeg: 0 });
export const corner = (angleDeg: number): Step => ({ length: 0, angleDeg });
export const bend = (angleDeg: number, radius: number): Step => ({
  length: Math.abs(angleDeg) * RADIANS_PER_DEGREE * radius,
  angleDeg,
});

/** SVG paths. The shaft is stroked and the head is filled. */
export interface ArrowPaths {
  shaft: string;
  head?: string;
}

export interface ArrowIcon {
  viewBox: string;
  stroke: number;
  taken?: ArrowPaths;
  /** The ways not taken, drawn dim. */
  others: ArrowPaths[];
  /** Where a roundabout's exit number goes. */
  mark?: ScreenPoint;
}

interface Sketch {
  taken?: Step[];
  others?: Step[][];
  othersHaveHeads?: boolean;
  /** Lanes in a row share a base line; a lone arrow is centered. */
  standsOnBase?: boolean;
  mark?: ScreenPoint;
  stroke?: number;
}

const ICON_SIDE = 96;
const CURVE_STEP_DEG = 6;

function advance({ x, y }: ScreenPoint, headingDeg: number, length: number): ScreenPoint {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return { x: x + length * Math.sin(heading), y: y - length * Math.cos(heading) };
}

function trace(steps: Step[], headSize: number): { shaft: ScreenPoint[]; head: ScreenPoint[] } {
  let shaft = [{ x: 0, y: 0 }];
  let headingDeg = 0;
  for (const { length, angleDeg, isHidden } of steps) {
    const parts = length > 0 ? Math.max(1, Math.ceil(Math.abs(angleDeg) / CURVE_STEP_DEG)) : 1;
    for (let part = 0; part < parts; part++) {
      if (length > 0)
        shaft.push(advance(shaft[shaft.length - 1], headingDeg + angleDeg / parts / 2, length / parts));
      headingDeg += angleDeg / parts;
    }
    if (isHidden) shaft = shaft.slice(-1);
  }
  const neck = shaft[shaft.length - 1];
  const head = [
    advance(neck, headingDeg - 90, headSize * 0.78),
    advance(neck, headingDeg, headSize),
    advance(neck, headingDeg + 90, headSize * 0.78),
  ];
  return { shaft, head: headSize > 0 ? head : [] };
}

function toPaths({ shaft, head }: ReturnType<typeof trace>): ArrowPaths {
  const path = (points: ScreenPoint[]): string =>
    `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  return { shaft: path(shaft), head: head.length > 0 ? `${path(head)}Z` : undefined };
}

/** Traces the arrows and frames them in a square, which grows if they don't fit. */
export function drawIcon({
  taken,
  others = [],
  othersHaveHeads,
  standsOnBase,
  mark,
  stroke = 13,
}: Sketch): ArrowIcon {
  const headSize = stroke * 1.7;
  const lit = taken && trace(taken, headSize);
  const dim = others.map((steps) => trace(steps, othersHaveHeads ? headSize : 0));
  const points = [...dim, ...(lit ? [lit] : [])].flatMap(({ shaft, head }) => [...shaft, ...head]);
  const [left, right] = [Math.min(...points.map(({ x }) => x)), Math.max(...points.map(({ x }) => x))];
  const [top, bottom] = [Math.min(...points.map(({ y }) => y)), Math.max(...points.map(({ y }) => y))];
  const side = Math.max(ICON_SIDE, right - left + stroke, bottom - top + stroke);
  const frameTop = standsOnBase ? bottom + stroke / 2 - side : (top + bottom - side) / 2;
  return {
    viewBox: [(left + right - side) / 2, frameTop, side, side].map((value) => value.toFixed(1)).join(" "),
    stroke,
    taken: lit && toPaths(lit),
    others: dim.map(toPaths),
    mark,
  };
}
