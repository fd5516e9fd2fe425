import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { TileLayer } from "./tile-schema";

export const TILE_SOURCE_ID = "package";

export type Expression = ExpressionSpecification;

export const fromLayer = (layer: TileLayer) => ({ source: TILE_SOURCE_ID, "source-layer": layer });

export const isKind = (...kinds: string[]): Expression => ["match", ["get", "kind"], kinds, true, false];

/** The value for a feature's `kind`. */
export function byKind<Value>(values: Record<string, Value>, otherwise: Value): Expression {
  return ["match", ["get", "kind"], ...Object.entries(values).flat(), otherwise] as unknown as Expression;
}

/** Blends between values keyed by whole zoom. A `base` above 1 grows faster towards the higher zoom. */
export function byZoom(values: Record<number, number | string | Expression>, base = 1): Expression {
  const stops = Object.entries(values).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", base === 1 ? ["linear"] : ["exponential", base], ["zoom"], ...stops] as Expression;
}
