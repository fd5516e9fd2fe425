import { create } from "zustand";
import type { MapChange, SpeedCamera } from "@/lib/map-package/map-change";
import type { LiveIncident } from "@/types/api";

/** What lies over the map now. Each list keeps its identity until its contents change. */
export interface RoadAlerts {
  /** Empty without an active subscription. */
  cameras: readonly SpeedCamera[];
  /** Empty without an active subscription. */
  incidents: readonly LiveIncident[];
  /** In the order that they apply. */
  changes: readonly MapChange[];
}

export const useRoadAlertsStore = create<RoadAlerts>(() => ({ cameras: [], incidents: [], changes: [] }));
