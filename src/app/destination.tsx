import { useRoute } from "expo-router";
import type { ReactElement } from "react";
import { DestinationDetail } from "@/components/places/destination-detail";
import { DestinationFromText } from "@/components/places/destination-from-text";
import { readDestinationParams } from "@/components/places/open-destination";

export default function DestinationScreen(): ReactElement {
  // Not useLocalSearchParams: it decodes a second time, which breaks a link with "%26" or "%2B" in it.
  const given = readDestinationParams({ ...useRoute().params });
  // A second link reuses this screen.
  const key = JSON.stringify(given);
  return "text" in given ? (
    <DestinationFromText key={key} given={given} />
  ) : (
    <DestinationDetail key={key} draft={given} />
  );
}
