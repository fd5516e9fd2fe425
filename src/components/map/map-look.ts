import { POSITION_BLUE } from "@/lib/route-drawing/map-layers";
import { OVER_MAP } from "@/theme";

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

/** Cards and chips. It is dense, as streets showing through would cost contrast, and a blur would cost frames. */
export const GLASS = {
  backgroundColor: OVER_MAP.glass,
  borderColor: "rgba(255,255,255,0.2)",
  borderWidth: 1,
  boxShadow: FLOATING_SHADOW,
} as const;
