import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

const REFRESH_EVERY_MS = 15_000;

/** The time, for a tab that stays mounted for days: it moves on while the screen is in view. */
export function useFocusedNow(): { nowMs: number; isFocused: boolean } {
  const [clock, setClock] = useState(() => ({ nowMs: Date.now(), isFocused: false }));
  useFocusEffect(
    useCallback(() => {
      const tick = (isFocused: boolean) => setClock({ nowMs: Date.now(), isFocused });
      tick(true);
      const timer = setInterval(() => tick(true), REFRESH_EVERY_MS);
      return () => {
        clearInterval(timer);
        tick(false);
      };
    }, []),
  );
  return clock;
}
