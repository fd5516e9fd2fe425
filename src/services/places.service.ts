import type { LatLon } from "@/lib/geo/coordinates";
import { onlinePlaceSchema } from "@/types/api";
import { getList } from "./backend";

export const placesService = {
  search(text: string, near: LatLon | undefined, signal: AbortSignal) {
    const params = { q: text, near: near && `${near.lat},${near.lon}` };
    return getList(onlinePlaceSchema, "/places/search", { params, signal, isAnonymous: true });
  },
};
