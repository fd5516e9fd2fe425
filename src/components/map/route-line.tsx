import { memo, useMemo } from "react";
import { type StoreApi, useStore } from "zustand";
import type { Route } from "@/lib/directions/route";
import type { MapScheme } from "@/lib/map-style/map-style";
import { aheadLayers, travelledLayers } from "@/lib/route-drawing/route-layers";
import {
  firstPieceAhead,
  firstPieceSent,
  nearRouteShapes,
  planDrawing,
  type RouteDrawing,
  wholeRouteShapes,
} from "@/lib/route-drawing/route-shapes";
import { MapShapes } from "@/platform/map-view";

type Fade = StoreApi<{ fadedToM: number }>;

/** A route that nobody has started on. */
export const RouteLine = memo(function RouteLine({ route, scheme }: { route: Route; scheme: MapScheme }) {
  const whole = useMemo(() => wholeRouteShapes(planDrawing(route)), [route]);
  const layers = useMemo(() => aheadLayers("route", scheme), [scheme]);
  return <MapShapes id="route" data={whole} layers={layers} />;
});

const NearStretch = memo(function NearStretch({
  drawing,
  fade,
  scheme,
}: {
  drawing: RouteDrawing;
  fade: Fade;
  scheme: MapScheme;
}) {
  const fadedToM = useStore(fade, (state) => state.fadedToM);
  const layers = useMemo(() => aheadLayers("route-near", scheme), [scheme]);
  return <MapShapes id="route-near" data={nearRouteShapes(drawing, fadedToM)} layers={layers} isLive />;
});

/** A route being driven: gold ahead of the car and faded behind it. */
export const FadingRouteLine = memo(function FadingRouteLine({
  route,
  fade,
  scheme,
}: {
  route: Route;
  fade: Fade;
  scheme: MapScheme;
}) {
  const drawing = useMemo(() => planDrawing(route), [route]);
  const firstSent = useStore(fade, ({ fadedToM }) => firstPieceSent(drawing, fadedToM));
  const whole = useMemo(() => wholeRouteShapes(drawing, firstSent), [drawing, firstSent]);
  const firstPiece = useStore(fade, ({ fadedToM }) => firstPieceAhead(drawing, fadedToM));
  const travelled = useMemo(() => travelledLayers("route", scheme), [scheme]);
  const layers = useMemo(
    () => [...travelled, ...aheadLayers("route", scheme, firstPiece)],
    [travelled, scheme, firstPiece],
  );
  return (
    <>
      <MapShapes id="route" data={whole} layers={layers} />
      <NearStretch drawing={drawing} fade={fade} scheme={scheme} />
    </>
  );
});
