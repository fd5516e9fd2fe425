import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import type { ReactElement, ReactNode } from "react";
import type { CameraPose, Corner, MoveCamera, SeenPose } from "@/lib/camera/pose";
import type { LatLon } from "@/lib/geo/coordinates";
import type { OverlayLayer } from "@/lib/route-drawing/overlay-slots";

export interface MapViewProps {
  /** Read once: give the view a new key for a new style. */
  mapStyle: StyleSpecification;
  /** Read once. */
  initialPose: CameraPose;
  size: { width: number; height: number };
  testID: string;
  accessibilityLabel: string;
  /** The style has loaded, and the camera can be moved until the returned function is called. */
  onReady(moveCamera: MoveCamera): () => void;
  /** Called again and again while the user drags, pinches or turns the map. */
  onGesture(): void;
  onCameraChange(seen: SeenPose): void;
  onPress?(point: LatLon): void;
  onLongPress?(point: LatLon): void;
  /** `MapShapes`, `MapLayer` and `MapMarker`. They mount once the style has loaded. */
  children?: ReactNode;
}

/** Data is sent to the map only when its identity changes. Of a layer, only the filter may change. */
export interface MapShapesProps {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
  /** Read once. The data changes at each fix. */
  isLive?: boolean;
}

/** A layer over a source of the style itself. */
export interface MapLayerProps {
  layer: OverlayLayer;
}

/** A view that stays upright over a point. */
export interface MapMarkerProps {
  point: LatLon;
  /** Read once. */
  anchor: "center" | "bottom" | Corner;
  isOnTop?: boolean;
  onPress?(): void;
  children: ReactElement;
}

/** In points. The default would drop a long route's pieces in an overview. */
export const SHAPE_TOLERANCE = 0.15;
/** Exact to 15 cm; or to 60 cm for live data, so that a fix rebuilds one or two tiles in place of a screenful. */
export const shapeTileZoom = (isLive = false): number => (isLive ? 13 : 15);
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
