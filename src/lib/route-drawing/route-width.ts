import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

/** Zoom and width of the gold line, in points. */
const WIDTH_STOPS = [
  [5, 4],
  [13, 6],
  [15, 10],
  [16.5, 16],
  [17.5, 23],
  [19, 30],
] as const;

export function routeWidthPoints(zoom: number): number {
  const next = WIDTH_STOPS.findIndex(([stopZoom]) => stopZoom > zoom);
  if (next === 0) return WIDTH_STOPS[0][1];
  if (next < 0) return WIDTH_STOPS[WIDTH_STOPS.length - 1][1];
  const [fromZoom, fromWidth] = WIDTH_STOPS[next - 1];
  const [toZoom, toWidth] = WIDTH_STOPS[next];
  return fromWidth + ((toWidth - fromWidth) * (zoom - fromZoom)) / (toZoom - fromZoom);
}

/** The same widths as a style expression, scaled and then widened by a border on each side. */
export function routeWidth(scale = 1, borderPoints = 0): ExpressionSpecification {
  const stops = WIDTH_STOPS.flatMap(([zoom, width]) => [zoom, width * scale + 2 * borderPoints]);
  return ["interpolate", ["linear"], ["zoom"], ...stops];
}
