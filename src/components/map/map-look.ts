import { POSITION_BLUE } from "@/lib/route-drawing/map-layers";

/** Colours that mean something on a map or a road sign, the same by day and by night. */
export const SIGNAL = {
  position: POSITION_BLUE,
  estimate: "#6b7280",
  white: "#ffffff",
  ink: "#1a1208",
  red: "#d21f26",
  signGreen: "#0b6b3a",
  cameraBlue: "#173a7a",
  dimArrow: "#7d756e",
  /** Secondary text on the driving cards, brighter than on a page because it is read in sunlight. */
  softText: "#d6d3d1",
} as const;

export const FLOATING_SHADOW = "0 4px 16px rgba(12,10,9,0.28)";

/** The driving cards are large already; beyond this, larger system text would cover the road. */
export const MAX_TEXT_SCALE = 1.35;
