import { turnAngleDeg } from "@/lib/geo/coordinates";

const SAME_WAY_DEG = 30;

export interface HeadingClues {
  /** The node's `direction` tag. */
  direction?: string;
  /** From each enforcement relation's "from" to its "to". */
  enforcedDeg: number[];
  /** For each road through the node: its bearing there, and the directions that cars may drive. */
  roads: { forwardDeg: number; isForwardOpen: boolean; isBackwardOpen: boolean }[];
}

function roadHeadingsDeg({ direction, roads }: HeadingClues): number[] {
  return roads.flatMap(({ forwardDeg, isForwardOpen, isBackwardOpen }) => {
    const isTwoWay = isForwardOpen && isBackwardOpen;
    return [
      ...(isForwardOpen && !(isTwoWay && direction === "backward") ? [forwardDeg] : []),
      ...(isBackwardOpen && !(isTwoWay && direction === "forward") ? [forwardDeg + 180] : []),
    ];
  });
}

/**
 * The direction of the traffic that a camera watches, or undefined for both ways. A `direction` in degrees
 * is not used: mappers give either the traffic's or the lens's, and a wrong guess would silence the warning.
 */
export function cameraHeadingDeg(clues: HeadingClues): number | undefined {
  const headings = clues.enforcedDeg.length > 0 ? clues.enforcedDeg : roadHeadingsDeg(clues);
  const turns = headings.map((heading) => turnAngleDeg(headings[0], heading));
  if (turns.length === 0 || turns.some((turn) => Math.abs(turn) > SAME_WAY_DEG)) return undefined;
  return Math.round(headings[0] + 360 + turns.reduce((sum, turn) => sum + turn) / turns.length) % 360;
}
