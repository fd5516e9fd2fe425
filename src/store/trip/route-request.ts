import type { RouteRequest } from "@/lib/engine/engine-api";
import type { PathRequest } from "@/lib/routing/road-path";
import { currentWording, useSettingsStore } from "../settings-store";

export function withSettings(request: PathRequest): RouteRequest {
  const { avoidTolls, avoidUnpaved } = useSettingsStore.getState();
  return { ...request, avoidTolls, avoidUnpaved, wording: currentWording() };
}
