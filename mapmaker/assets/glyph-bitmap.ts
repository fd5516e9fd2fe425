import type { Glyph } from "opentype.js";

// MapLibre fixes all four.
export const GLYPH_SIZE = 24;
const BORDER = 3;
const RADIUS = 8;
const EDGE_VALUE = 191;

const CURVE_STEPS = 4;

export interface GlyphBitmap {
  /** Signed distances, with a border on each side. */
  distances: Uint8Array;
  width: number;
  height: number;
  left: number;
  /** Above the baseline. */
  top: number;
}

type Segment = [fromX: number, fromY: number, toX: number, toY: number];

/** TrueType outlines have only lines and quadratic curves. y grows downwards from the baseline. */
function outlineOf(glyph: Glyph): Segment[] {
  const segments: Segment[] = [];
  let [x, y, startX, startY] = [0, 0, 0, 0];
  const lineTo = (toX: number, toY: number) => {
    if (toX !== x || toY !== y) segments.push([x, y, (x = toX), (y = toY)]);
  };
  for (const command of glyph.getPath(0, 0, GLYPH_SIZE).commands) {
    if (command.type === "M" || command.type === "Z") lineTo(startX, startY);
    if (command.type === "M") [x, y] = [startX, startY] = [command.x, command.y];
    else if (command.type === "L") lineTo(command.x, command.y);
    else if (command.type === "Q") {
      const [fromX, fromY] = [x, y];
      for (let step = 1; step <= CURVE_STEPS; step++) {
        const t = step / CURVE_STEPS;
        const blend = (from: number, control: number, to: number) =>
          (1 - t) ** 2 * from + 2 * t * (1 - t) * control + t * t * to;
        lineTo(blend(fromX, command.x1, command.x), blend(fromY, command.y1, command.y));
      }
    }
  }
  lineTo(startX, startY);
  return segments;
}

function isInked(outline: Segment[], x: number, y: number): boolean {
  let winding = 0;
  for (const edge of outline) {
    if (edge[1] > y === edge[3] > y) continue;
    if (x < edge[0] + ((y - edge[1]) / (edge[3] - edge[1])) * (edge[2] - edge[0]))
      winding += edge[3] > y ? 1 : -1;
  }
  return winding !== 0;
}

/** Roboto's strokes overlap, and an edge buried in another stroke would show as a pale seam. */
function visibleEdges(outline: Segment[]): Segment[] {
  return outline.flatMap(([fromX, fromY, toX, toY]) => {
    const [dx, dy] = [toX - fromX, toY - fromY];
    const length = Math.hypot(dx, dy);
    const [asideX, asideY] = [(0.02 * dy) / length, (-0.02 * dx) / length];
    const count = Math.ceil(2 * length);
    const pieces: Segment[] = [];
    for (let i = 0, runStart = 0; i <= count; i++) {
      const [x, y] = [fromX + (dx * (i + 0.5)) / count, fromY + (dy * (i + 0.5)) / count];
      if (i < count && isInked(outline, x + asideX, y + asideY) !== isInked(outline, x - asideX, y - asideY))
        continue;
      const [from, to] = [runStart / count, i / count];
      if (to > from) pieces.push([fromX + dx * from, fromY + dy * from, fromX + dx * to, fromY + dy * to]);
      runStart = i + 1;
    }
    return pieces;
  });
}

function distanceTo(edges: Segment[], x: number, y: number): number {
  let nearestSquared = Infinity;
  for (const edge of edges) {
    const dx = edge[2] - edge[0];
    const dy = edge[3] - edge[1];
    const along = Math.max(0, Math.min(1, ((x - edge[0]) * dx + (y - edge[1]) * dy) / (dx * dx + dy * dy)));
    nearestSquared = Math.min(
      nearestSquared,
      (x - edge[0] - along * dx) ** 2 + (y - edge[1] - along * dy) ** 2,
    );
  }
  return Math.sqrt(nearestSquared);
}

/** The signed distance field that MapLibre draws text from. Nothing for a space. */
export function glyphBitmap(glyph: Glyph): GlyphBitmap | undefined {
  const outline = outlineOf(glyph);
  if (outline.length === 0) return undefined;
  const edges = visibleEdges(outline);
  const [xs, ys] = [outline.map(([x]) => x), outline.map(([, y]) => y)];
  const left = Math.floor(Math.min(...xs));
  const top = Math.floor(Math.min(...ys));
  const width = Math.ceil(Math.max(...xs)) - left;
  const height = Math.ceil(Math.max(...ys)) - top;
  const rowLength = width + 2 * BORDER;
  const distances = new Uint8ClampedArray(rowLength * (height + 2 * BORDER)).map((_, i) => {
    const x = left - BORDER + (i % rowLength) + 0.5;
    const y = top - BORDER + Math.floor(i / rowLength) + 0.5;
    return EDGE_VALUE + ((isInked(outline, x, y) ? 256 : -256) * distanceTo(edges, x, y)) / RADIUS;
  });
  return { distances: new Uint8Array(distances.buffer), width, height, left, top: -top };
}
