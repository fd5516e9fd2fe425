import { router } from "expo-router";
import type { LatLon } from "@/lib/geo/coordinates";

/** Opens "Report map change" for where the car is now, however far it goes before the report is done. */
export function openReport({ lat, lon }: LatLon): void {
  router.push({ pathname: "/report", params: { lat, lon } });
}
