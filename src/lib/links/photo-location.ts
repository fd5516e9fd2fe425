import { load } from "exifreader";
import { isOnEarth, type LatLon } from "../geo/coordinates";

/** A file past this size is refused before it is read. */
export const MAX_PHOTO_BYTES = 100_000_000;

export type PhotoReading = LatLon | "noLocation" | "notAPhoto" | "tooLarge";

/** A camera with no fix, and Android when it hides the place, both write 0,0. */
export function photoPoint(lat: unknown, lon: unknown): LatLon | "noLocation" {
  if (typeof lat !== "number" || typeof lon !== "number") return "noLocation";
  return isOnEarth({ lat, lon }) && (lat !== 0 || lon !== 0) ? { lat, lon } : "noLocation";
}

/** JPEG, HEIC, PNG, WebP and TIFF. */
export function readPhotoLocation(bytes: Uint8Array): PhotoReading {
  try {
    const { gps } = load(bytes, { expanded: true, excludeTags: { xmp: true, icc: true, makerNotes: true } });
    return photoPoint(gps?.Latitude, gps?.Longitude);
  } catch {
    return "notAPhoto";
  }
}
