import { WORLD_UNITS, type Path } from "../tile-feature";
import { isClosed, reversed } from "./paths";

export interface JoinRules {
  /** Lines are never reversed. */
  keepsDirection?: boolean;
  /** The sharpest turn to join across, as its cosine. */
  minCosine?: number;
}

/** Past this many lines at a point, a better join is not worth a longer look. */
const MAX_CANDIDATES = 16;

const keyOf = (x: number, y: number) => x * (Math.abs(y) < 8192 ? 16_384 : 2 * WORLD_UNITS) + y;

/** Joins lines that share an end, taking the straightest way on at a junction. Coordinates are whole numbers. */
export function joinLines(lines: Path[], { keepsDirection = false, minCosine = -2 }: JoinRules = {}): Path[] {
  if (lines.length < 2) return lines;
  // End 2n is the start of line n, and 2n + 1 its finish. The ends at one point form a linked list.
  const firstEndAt = new Map<number, number>();
  const nextEnd: number[] = [];
  for (let end = 0; end < 2 * lines.length; end++) {
    const line = lines[end >> 1];
    const at = end & 1 ? line.length - 2 : 0;
    const key = keyOf(line[at], line[at + 1]);
    nextEnd.push(firstEndAt.get(key) ?? -1);
    firstEndAt.set(key, end);
  }
  const isUsed = lines.map(() => false);

  function straightestEndAfter(chain: Path, wantedSide: number): number {
    const x = chain[chain.length - 2];
    const y = chain[chain.length - 1];
    const inX = x - chain[chain.length - 4];
    const inY = y - chain[chain.length - 3];
    let best = -1;
    let bestCosine = minCosine;
    let end = firstEndAt.get(keyOf(x, y)) ?? -1;
    for (let seen = 0; end >= 0 && seen < MAX_CANDIDATES; end = nextEnd[end], seen++) {
      if (isUsed[end >> 1] || (keepsDirection && (end & 1) !== wantedSide)) continue;
      const line = lines[end >> 1];
      const at = end & 1 ? line.length - 2 : 0;
      if (line[at] !== x || line[at + 1] !== y) continue;
      const second = end & 1 ? at - 2 : 2;
      const outX = line[second] - x;
      const outY = line[second + 1] - y;
      const cosine =
        (inX * outX + inY * outY) / Math.sqrt((inX ** 2 + inY ** 2) * (outX ** 2 + outY ** 2)) || 0;
      if (cosine > bestCosine) {
        best = end;
        bestCosine = cosine;
      }
    }
    return best;
  }

  function extend(chain: Path, wantedSide: number): Path {
    for (let end; !isClosed(chain) && (end = straightestEndAfter(chain, wantedSide)) >= 0;) {
      isUsed[end >> 1] = true;
      const line = end & 1 ? reversed(lines[end >> 1]) : lines[end >> 1];
      for (let i = 2; i < line.length; i++) chain.push(line[i]);
    }
    return chain;
  }

  const chains: Path[] = [];
  lines.forEach((line, i) => {
    if (isUsed[i]) return;
    isUsed[i] = true;
    chains.push(extend(reversed(extend(reversed(line), 1)), 0));
  });
  return chains;
}
