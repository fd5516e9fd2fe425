import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useSessionStore } from "@/store/online/session-store";
import { useTripStore } from "@/store/trip/trip-store";
import { openSignIn } from "./open-sign-in";

/** Screens where the driver is not in the middle of anything. */
const CALM_SCREENS = ["/", "/saved", "/store", "/settings", "/reports"];

/** A refused token leads to the sign-in screen once, and never during a trip. */
export function SignInRedirect(): null {
  const isSignInDue = useSessionStore((session) => session.isSignInDue);
  const hasNoTrip = useTripStore((trip) => trip.state === "ended");
  const isCalm = CALM_SCREENS.includes(usePathname());

  useEffect(() => {
    if (!isSignInDue || !hasNoTrip || !isCalm) return;
    useSessionStore.setState({ isSignInDue: false });
    openSignIn();
  }, [isSignInDue, hasNoTrip, isCalm]);
  return null;
}
