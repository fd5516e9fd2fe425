import "maplibre-gl/dist/maplibre-gl.css";
import { type GeoJSONSource, type Map as WebMap, Marker } from "maplibre-gl";
import {
  createContext,
  memo,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { createPortal } from "react-dom";
import { NO_SHAPES } from "@/lib/route-drawing/geojson";
import { slotLayerId } from "@/lib/route-drawing/overlay-slots";
import { createWebMap } from "./create-web-map";
import {
  type MapLayerProps,
  type MapMarkerProps,
  type MapShapesProps,
  type MapViewProps,
  SHAPE_TOLERANCE,
  shapeTileZoom,
} from "./map-view-api";

const LoadedMap = createContext<WebMap | undefined>(undefined);

function useLoadedMap(): WebMap {
  const map = use(LoadedMap);
  if (!map) throw new Error("map shapes and markers belong inside a MapView");
  return map;
}

/** The map in a browser, drawn by maplibre-gl. Tests reach it as the `map` property of its element. */
export function MapView(props: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const [map, setMap] = useState<WebMap>();

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    const created = createWebMap(element, () => latest.current);
    created.once("style.load", () => setMap(created));
    Object.assign(element, { map: created });
    // React cleans a parent up before its children, which still have layers to take off.
    return () => queueMicrotask(() => created.remove());
  }, []);

  return (
    <div ref={container} data-testid={props.testID} style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      {map && <LoadedMap value={map}>{props.children}</LoadedMap>}
    </div>
  );
}

export const MapLayer = memo(function MapLayer({ layer: { spec, slot } }: MapLayerProps) {
  const map = useLoadedMap();
  const add = useEffectEvent(() => map.addLayer(spec, slotLayerId(slot)));
  useEffect(() => {
    add();
    return () => {
      if (map.getLayer(spec.id)) map.removeLayer(spec.id);
    };
  }, [map, spec.id]);
  useEffect(() => void map.setFilter(spec.id, spec.filter, { validate: false }), [map, spec.id, spec.filter]);
  return null;
});

function Source({ id, data, isLive }: Omit<MapShapesProps, "layers">): null {
  const map = useLoadedMap();
  useEffect(() => {
    map.addSource(id, {
      type: "geojson",
      data: NO_SHAPES,
      tolerance: SHAPE_TOLERANCE,
      maxzoom: shapeTileZoom(isLive),
    });
    return () => {
      for (const layerId of map.getLayersOrder()) {
        if (map.getLayer(layerId)?.source === id) map.removeLayer(layerId);
      }
      map.removeSource(id);
    };
  }, [map, id, isLive]);
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(data), [map, id, data]);
  return null;
}

export const MapShapes = memo(function MapShapes({ layers, ...source }: MapShapesProps) {
  return (
    <>
      <Source {...source} />
      {layers.map((layer) => (
        <MapLayer key={layer.spec.id} layer={layer} />
      ))}
    </>
  );
});

export function MapMarker({ point, anchor, isOnTop, onPress, children }: MapMarkerProps): ReactElement {
  const map = useLoadedMap();
  const [marker] = useState(() => {
    const element = document.createElement("div");
    if (isOnTop) element.style.zIndex = "1";
    return new Marker({ element, anchor, subpixelPositioning: true }).setLngLat(point);
  });
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat([point.lon, point.lat]), [marker, point.lat, point.lon]);
  useEffect(() => {
    if (!onPress) return;
    const press = (event: Event): void => {
      event.stopPropagation();
      onPress();
    };
    marker.getElement().addEventListener("click", press);
    return () => marker.getElement().removeEventListener("click", press);
  }, [marker, onPress]);
  return createPortal(children, marker.getElement());
}
