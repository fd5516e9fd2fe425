import { memoise } from "../memoise";
import type { LaneDirection } from "../route";

const ARROWS = new Map<string, LaneDirection>([
  ["reverse", "reverse"],
  ["sharp_left", "sharpLeft"],
  ["left", "left"],
  ["slight_left", "slightLeft"],
  ["slight_right", "slightRight"],
  ["right", "right"],
  ["sharp_right", "sharpRight"],
]);

export const ARROW_ANGLES_DEG: Record<LaneDirection, number> = {
  reverse: -180,
  sharpLeft: -135,
  left: -90,
  slightLeft: -35,
  through: 0,
  slightRight: 35,
  right: 90,
  sharpRight: 135,
};

export interface PaintedLane {
  /** From left to right. A lane with no arrow goes through. */
  arrows: LaneDirection[];
  /** It merges into its neighbour, so it is never the one to be in. */
  isEnding: boolean;
}

/** OSM's `turn:lanes`, such as "left|through;right|". */
export const parseTurnLanes = memoise((tag): PaintedLane[] =>
  tag.split("|").map((lane) => {
    const values = lane.split(";").map((value) => value.trim().toLowerCase());
    const arrows = [...new Set(values.map((value) => ARROWS.get(value) ?? "through"))];
    return {
      arrows: arrows.sort((a, b) => ARROW_ANGLES_DEG[a] - ARROW_ANGLES_DEG[b]),
      isEnding: values.every((value) => value.startsWith("merge_to")),
    };
  }),
);
