import type { LngLat } from "@maplibre/maplibre-react-native";
import { Platform } from "react-native";
import { type CameraPose, paddingFor, toScreen } from "@/lib/camera/pose";
import { RADIANS_PER_DEGREE } from "@/lib/geo/coordinates";
import type { MapViewProps } from "./map-view-api";

/** iOS turns a zoom into an altitude at the pitch that it is leaving, and back at the new one. This undoes that. */
function iosZoomError(fromPitchDeg: number, toPitchDeg: number): number {
  return Math.log2(Math.cos(toPitchDeg * RADIANS_PER_DEGREE) / Math.cos(fromPitchDeg * RADIANS_PER_DEGREE));
}

/** iOS finds a new center by way of its place on the screen, and a point behind a tilted eye has none. */
export function isOutOfReach(shown: CameraPose, pose: CameraPose, size: MapViewProps["size"]): boolean {
  return Platform.OS === "ios" && toScreen(shown, size.height, pose.center) === undefined;
}

/** A pose as MapLibre Native takes it. Every field is set each time: Android resets the padding when it is left out. */
export function toCameraStop(pose: CameraPose, size: MapViewProps["size"], fromPitchDeg: number) {
  return {
    center: [pose.center.lon, pose.center.lat] as LngLat,
    zoom: pose.zoom - (Platform.OS === "ios" ? iosZoomError(fromPitchDeg, pose.pitchDeg) : 0),
    bearing: pose.bearingDeg,
    pitch: pose.pitchDeg,
    padding: paddingFor(pose.focus, size),
  };
}
