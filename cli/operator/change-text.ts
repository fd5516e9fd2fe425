import type { MapChange } from "@/lib/map-package/map-change";

export function describeChange({ id, publishedDate, type, geometry, attrs }: MapChange): string {
  const [lon, lat] = geometry.type === "Point" ? geometry.coordinates : geometry.coordinates[0];
  return `${id}  ${publishedDate}  ${type}  ${lat.toFixed(5)},${lon.toFixed(5)}  ${JSON.stringify(attrs)}`;
}

export const describePublished = (change: MapChange) => [`Published ${describeChange(change)}`];
