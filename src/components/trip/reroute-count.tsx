import type { ReactElement } from "react";
import { Text } from "react-native";
import { useTripStore } from "@/store/trip/trip-store";

/** No screen shows the trip's `rerouteCount`, so this hidden text lets a UI test read it. */
export function RerouteCount(): ReactElement {
  const count = useTripStore(({ rerouteCount }) => rerouteCount);
  return (
    <Text testID="reroute-count" className="hidden">
      {count}
    </Text>
  );
}
