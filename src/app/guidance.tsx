import { router, Stack, useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { GuidanceScreen } from "@/components/guidance/guidance-screen";
import { useTripStore } from "@/store/trip/trip-store";

export default function GuidanceRoute(): ReactElement {
  const destination = useTripStore((trip) => trip.destination);
  const route = useTripStore((trip) => (trip.state === "preview" ? undefined : trip.route));
  const end = useTripStore((trip) => trip.end);
  const isOver = useIsFocused() && !route;
  useEffect(() => {
    if (isOver) router.dismissTo("/");
  }, [isOver]);

  return (
    <>
      {/* A drag on the map from the left edge must not leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false, animation: "fade" }} />
      {route && destination && <GuidanceScreen route={route} destination={destination} onEnd={end} />}
    </>
  );
}
