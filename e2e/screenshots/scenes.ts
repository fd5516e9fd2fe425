import type { Maneuver, Route } from "../../src/lib/directions/route";

export const SCREENS = {
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  small: { width: 360, height: 640 },
  smallLandscape: { width: 640, height: 360 },
  tablet: { width: 820, height: 1180 },
};

export type View = `${keyof typeof SCREENS}-${"2D" | "3D"}`;

export interface Scene {
  name: string;
  /** Picks the maneuver to drive up to, from the routes of the extract's trips. */
  at: (maneuver: Maneuver, next?: Maneuver) => boolean;
  on?: (route: Route) => boolean;
  /** Each is one picture of the same moment. */
  views: View[];
  isNight?: boolean;
  isEnglish?: boolean;
  /** The car then takes a wrong road. */
  missesTurn?: boolean;
  /** Also takes the Map screen, the preview, its steps, the overview, a lost signal and the arrival. */
  isTour?: boolean;
  /** Signed in, with traffic, a camera and daily changes from the backend. */
  hasAlerts?: boolean;
  hasNotch?: boolean;
  textScale?: number;
  speedKmh?: number;
  /** The pictures that docs/images keeps, and their names there. */
  published?: Record<string, string>;
}

const hasLanes = ({ lanes = [] }: Maneuver) => lanes.length >= 3;
const isRoundabout = ({ type, exitNumber = 0 }: Maneuver) => type === "roundabout" && exitNumber >= 2;
const isTurn = ({ type, streetName, sharpness }: Maneuver) =>
  type.startsWith("turn") && !!streetName && sharpness === "normal";
const hasLongNameAndThen = ({ streetName = "", endDistanceM }: Maneuver, next?: Maneuver) =>
  streetName.length > 34 && !!next && next.atDistanceM - endDistanceM < 90;
const hasSign = ({ sign }: Maneuver) => !!sign?.towards.length;

export const SCENES: Record<string, Scene[]> = {
  "curitiba-centro": [
    {
      name: "lanes-day",
      at: hasLanes,
      views: ["phone-3D", "phone-2D", "landscape-3D", "tablet-3D"],
      isTour: true,
      published: { "phone-3D": "guidance-3d-day", "phone-2D": "guidance-2d-day" },
    },
    {
      name: "lanes-night",
      at: hasLanes,
      views: ["phone-3D", "landscape-2D"],
      isNight: true,
      isEnglish: true,
      isTour: true,
      hasNotch: true,
    },
    { name: "reroute-day", at: isTurn, views: ["phone-2D"], missesTurn: true },
    {
      name: "large-text",
      at: hasLanes,
      views: ["small-2D", "phone-3D", "landscape-3D"],
      textScale: 2,
      isTour: true,
    },
    {
      name: "alerts",
      at: hasLanes,
      views: ["phone-2D", "phone-3D", "small-3D", "smallLandscape-2D"],
      hasAlerts: true,
      speedKmh: 58,
      isTour: true,
    },
  ],
  brasilia: [
    {
      name: "roundabout-day",
      at: isRoundabout,
      views: ["landscape-3D", "phone-2D", "phone-3D"],
      isTour: true,
    },
    {
      name: "exit-night",
      at: hasSign,
      views: ["phone-3D", "small-2D", "landscape-3D"],
      isNight: true,
      published: { "landscape-3D": "exit-landscape-night" },
    },
    { name: "exit-large-text", at: hasSign, views: ["small-3D", "smallLandscape-3D"], textScale: 2 },
    { name: "reroute-day", at: isTurn, views: ["phone-3D"], missesTurn: true },
  ],
  fortaleza: [
    { name: "long-name-day", at: hasLongNameAndThen, views: ["small-3D", "smallLandscape-2D"], isTour: true },
    { name: "long-name-large-text", at: hasLongNameAndThen, views: ["phone-2D", "small-3D"], textScale: 2 },
    {
      name: "roundabout-day",
      at: isRoundabout,
      views: ["phone-3D", "tablet-2D"],
      isTour: true,
      published: { preview: "route-preview" },
    },
    {
      name: "roundabout-night",
      at: isRoundabout,
      views: ["phone-3D", "phone-2D"],
      isNight: true,
      published: { "phone-3D": "roundabout-3d-night" },
    },
    {
      name: "reroute-night",
      at: isTurn,
      views: ["landscape-3D"],
      isNight: true,
      isEnglish: true,
      missesTurn: true,
    },
  ],
  "rs-rural-toll": [
    {
      name: "dirt-and-toll",
      at: ({ type }) => type.startsWith("turn"),
      on: ({ hasTolls, unpavedM }) => hasTolls && unpavedM > 3000,
      views: ["phone-2D"],
      isTour: true,
    },
  ],
};
