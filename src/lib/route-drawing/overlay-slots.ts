import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

/** Bottom to top, between the roads and the labels. Buildings come first, so they never hide the route. */
const SLOTS_UNDER_LABELS = [
  "buildings",
  "ground",
  "alternatives",
  "travelled",
  "casing",
  "route",
  "jams",
] as const;
const SLOTS_OVER_LABELS = ["clearings", "marks", "arrow"] as const;

export type OverlaySlot = (typeof SLOTS_UNDER_LABELS)[number] | (typeof SLOTS_OVER_LABELS)[number];

export interface OverlayLayer {
  slot: OverlaySlot;
  spec: Exclude<LayerSpecification, { type: "background" }>;
}

/** The layer that a slot's layers go just below. */
export function slotLayerId(slot: OverlaySlot): string {
  return `slot-${slot}`;
}

function slotLayer(slot: OverlaySlot): LayerSpecification {
  return { id: slotLayerId(slot), type: "background", layout: { visibility: "none" } };
}

/** Adds an invisible layer per slot, so that the order of overlays doesn't depend on when each is added. */
export function withOverlaySlots(style: StyleSpecification, firstLabelId: string): StyleSpecification {
  const labelsAt = style.layers.findIndex(({ id }) => id === firstLabelId);
  return {
    ...style,
    layers: [
      ...style.layers.slice(0, labelsAt),
      ...SLOTS_UNDER_LABELS.map(slotLayer),
      ...style.layers.slice(labelsAt),
      ...SLOTS_OVER_LABELS.map(slotLayer),
    ],
  };
}
