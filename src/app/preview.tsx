import { Redirect, router, useFocusEffect, useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { PreviewScreen } from "@/components/preview/preview-screen";
import { isTripActive, useTripStore } from "@/store/trip/trip-store";

/** Leaving any way but into guidance drops the trip. */
function endUnstartedTrip(): () => void {
  return () => {
    const { state, end } = useTripStore.getState();
    if (state === "preview") end();
  };
}

export default function PreviewRoute(): ReactElement | null {
  const destination = useTripStore((trip) => trip.destination);
  const hasStarted = useTripStore(({ state }) => isTripActive(state) || state === "arrived");
  const isFocused = useIsFocused();
  useFocusEffect(endUnstartedTrip);
  useEffect(() => {
    if (isFocused && !destination) router.dismissTo("/");
  }, [isFocused, destination]);

  if (hasStarted) return <Redirect href="/guidance" />;
  return destination ? <PreviewScreen destination={destination} /> : null;
}
