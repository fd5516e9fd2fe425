import { addProtocol, type AddProtocolAction, type LngLat, Map as WebMap, setWorkerUrl } from "maplibre-gl";
import { type CameraPose, paddingFor } from "@/lib/camera/pose";
import type { LatLon } from "@/lib/geo/coordinates";
import { MAX_TILE_ZOOM } from "@/lib/map-style/tile-schema";
import { loadMapResource, MAP_PROTOCOL } from "../engine/map-protocol";
import { type MapViewProps, MAX_ZOOM, MIN_ZOOM } from "./map-view-api";

const LONG_PRESS_MS = 550;
const LONG_PRESS_SLOP_POINTS = 8;

setWorkerUrl("/maplibre-gl-worker.mjs");
addProtocol(MAP_PROTOCOL, loadMapResource as AddProtocolAction);

const toLatLon = ({ lat, lng }: LngLat): LatLon => ({ lat, lon: lng });

function toCameraOptions(pose: CameraPose, size: MapViewProps["size"]) {
  const { center, zoom, bearingDeg, pitchDeg, focus } = pose;
  return { center, zoom, bearing: bearingDeg, pitch: pitchDeg, padding: paddingFor(focus, size) };
}

/** maplibre-gl has no long press. */
function onLongPress(map: WebMap, report: (point: LatLon) => void): void {
  const surface = map.getCanvas();
  let press: { timer: number; x: number; y: number } | undefined;
  const cancel = (): void => {
    clearTimeout(press?.timer);
    press = undefined;
  };
  surface.addEventListener("pointerdown", ({ isPrimary, button, offsetX: x, offsetY: y }) => {
    cancel();
    if (!isPrimary) return;
    const reportPoint = (): void => report(toLatLon(map.unproject([x, y])));
    if (button === 0) press = { timer: window.setTimeout(reportPoint, LONG_PRESS_MS), x, y };
  });
  surface.addEventListener("pointermove", ({ offsetX, offsetY }) => {
    if (press && Math.hypot(offsetX - press.x, offsetY - press.y) > LONG_PRESS_SLOP_POINTS) cancel();
  });
  for (const name of ["pointerup", "pointercancel", "pointerleave"]) surface.addEventListener(name, cancel);
  map.on("remove", cancel);
}

export function createWebMap(container: HTMLElement, props: () => MapViewProps): WebMap {
  const { mapStyle, initialPose, size, accessibilityLabel } = props();
  const map = new WebMap({
    container,
    style: mapStyle,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    touchPitch: false,
    pitchWithRotate: false,
    renderWorldCopies: false,
    // Tiles come from the device, so keeping many behind the car saves little.
    maxTileCacheSize: 16,
    // As on phones. Otherwise its worker cuts closer tiles from the deepest, and keeps a thousand of them.
    zoomLevelsToOverscale: MAX_ZOOM - MAX_TILE_ZOOM,
    validateStyle: __DEV__,
    locale: { "Map.Title": accessibilityLabel },
  });
  map.jumpTo(toCameraOptions(initialPose, size));

  map.once("style.load", () => {
    const disconnect = props().onReady(({ pose, durationMs, easing }) =>
      map.easeTo({
        ...toCameraOptions(pose, props().size),
        duration: durationMs,
        // The caller decides what reduced motion leaves out.
        essential: true,
        ...(easing === "linear" && { easing: (share: number) => share }),
      }),
    );
    map.on("remove", disconnect);
  });
  map.on("move", ({ originalEvent }) => {
    if (originalEvent) props().onGesture();
    props().onCameraChange({
      center: toLatLon(map.getCenter()),
      zoom: map.getZoom(),
      bearingDeg: map.getBearing(),
    });
  });
  map.on("wheel", () => props().onGesture());
  map.on("click", ({ lngLat }) => props().onPress?.(toLatLon(lngLat)));
  onLongPress(map, (point) => props().onLongPress?.(point));
  return map;
}
