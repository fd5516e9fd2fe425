import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useMessages } from "@/i18n";
import { destinationMessages } from "@/i18n/places";
import type { Place } from "@/types/place";
import type { PlaceDraft } from "./open-destination";
import { useMapQuery } from "./use-map-query";

/** Gives a bare position, such as a pin's or a photo's, its nearest address and a name. */
export function useDescribedPlace(draft: PlaceDraft): Place {
  const { lat, lon, source, externalId } = draft;
  const texts = useMessages(destinationMessages);
  const [identity] = useState(() => ({ id: randomUUID(), createdAt: new Date().toISOString() }));
  // A result of the map's own search has all the address that there is: a town has none.
  const isDescribed = !!draft.address || (source === "provider" && !!draft.name);
  const { data: nearest } = useMapQuery(
    ["nearest-address", lat, lon],
    async (engine) => (await engine?.nearestAddress({ lat, lon })) ?? null,
    { enabled: !isDescribed },
  );
  const place = { ...identity, lat, lon, source, externalId };
  if (isDescribed || !nearest)
    return { ...place, name: draft.name || texts.unnamed[source], address: draft.address ?? "" };
  const spot = nearest.isApproximate ? texts.near(nearest.name) : nearest.name;
  if (!draft.name) return { ...place, name: spot, address: nearest.address };
  const parts = [nearest.name !== draft.name && spot, nearest.address];
  return { ...place, name: draft.name, address: parts.filter(Boolean).join(" - ") };
}
