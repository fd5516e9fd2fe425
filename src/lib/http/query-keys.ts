import type { LatLon } from "../geo/coordinates";

/** Every key for backend data. Keys of a driver's own data carry the account, so no other can read them. */
export const BACKEND_KEYS = {
  places: (text: string, near: LatLon | undefined) => ["places", text, near] as const,
  reports: (userId: string | undefined, hasQueue: boolean) =>
    ["account", userId, "reports", hasQueue] as const,
  subscriptions: (userId: string | undefined) => ["account", userId, "subscriptions"] as const,
};
