import type { Maneuver } from "../../src/lib/directions/route";

export interface Scene {
  name: string;
  /** Picks the maneuver to drive up to, from the routes of the extract's trips. */
  at: (maneuver: Maneuver) => boolean;
  isNight?: boolean;
  isEnglish?: boolean;
  /** The car goes straight on at the maneuver. */
  missesTurn?: boolean;
  /** Each is one picture of the same moment. */
  views: View[];
  /** Also takes the Map screen, the preview, its steps, the overview and the arrival. */
  isTour?: boolean;
  textScale?: number;
}

export const SCREENS = {
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

export type View = `${keyof typeof SCREENS}-${"2D" | "3D"}`;

const hasLanes = ({ lanes = [] }: Maneuver) => lanes.length >= 3;
const isRoundabout = ({ type, exitNumber = 0 }: Maneuver) => type === "roundabout" && exitNumber >= 2;
const isTurn = ({ type, streetName, sharpness }: Maneuver) =>
  type.startsWith("turn") && !!streetName && sharpness === "normal";
const hasLongName = ({ streetName = "" }: Maneuver) => streetName.length > 34;
const hasSign = ({ sign }: Maneuver) => !!sign?.towards.length;

export const SCENES: Record<string, Scene[]> = {
  "curitiba-centro": [
    {
      name: "lanes-day",
      at: hasLanes,
      views: ["phone-3D", "phone-2D", "landscape-3D", "tablet-3D"],
      isTour: true,
    },
    {
      name: "lanes-night",
      at: hasLanes,
      isNight: true,
      isEnglish: true,
      views: ["phone-3D", "landscape-2D"],
      isTour: true,
    },
    { name: "reroute-day", at: isTurn, missesTurn: true, views: ["phone-2D"] },
    { name: "large-text", at: hasLanes, textScale: 1.35, views: ["small-2D", "landscape-3D"], isTour: true },
  ],
  brasilia: [
    { name: "roundabout-day", at: isRoundabout, views: ["phone-2D", "phone-3D", "landscape-3D"] },
    { name: "exit-night", at: hasSign, isNight: true, views: ["phone-3D", "small-2D", "landscape-3D"] },
  ],
  fortaleza: [
    { name: "long-name-day", at: hasLongName, views: ["small-3D", "landscape-2D"] },
    { name: "roundabout-night", at: isRoundabout, isNight: true, views: ["phone-3D", "phone-2D"] },
    {
      name: "reroute-night",
      at: isTurn,
      isNight: true,
      isEnglish: true,
      missesTurn: true,
      views: ["landscape-3D"],
    },
  ],
};
