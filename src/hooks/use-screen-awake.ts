import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen from locking while `isWanted`. A browser may refuse, and the app goes on without. */
export function useScreenAwake(isWanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isWanted) return;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [isWanted, tag]);
}
