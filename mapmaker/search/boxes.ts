import { type Bounds, type LatLon, METRES_PER_DEGREE, metresPerDegreeLon } from "@/lib/geo/coordinates";

export function emptyBox(): Bounds {
  return { south: 90, west: 180, north: -90, east: -180 };
}

export function growBox(box: Bounds, lat: number, lon: number): void {
  box.south = Math.min(box.south, lat);
  box.west = Math.min(box.west, lon);
  box.north = Math.max(box.north, lat);
  box.east = Math.max(box.east, lon);
}

export function boxAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const latDeg = radiusM / METRES_PER_DEGREE;
  const lonDeg = Math.min(5, radiusM / metresPerDegreeLon(lat));
  return { south: lat - latDeg, north: lat + latDeg, west: lon - lonDeg, east: lon + lonDeg };
}

export function centreOf({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Roughly: 0 when the boxes touch. */
export function gapM(a: Bounds, b: Bounds): number {
  return (
    METRES_PER_DEGREE * Math.max(0, a.south - b.north, b.south - a.north, a.west - b.east, b.west - a.east)
  );
}
