import { useEffect } from "react";
import { useStore } from "zustand";
import type { CameraRig } from "@/lib/camera/camera-rig";
import { glideTimeMs } from "@/lib/camera/car-follower";
import { type CarPlacement, placeCar } from "@/lib/camera/car-placement";
import { type CameraView, watchPosition } from "@/lib/camera/follow-camera";
import { containsPoint } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/guidance/fix";
import type { PackageInfo } from "@/lib/map-package/package-info";
import { usePositionStore } from "@/store/position-store";

function placeFix(fix: Fix, last: CarPlacement | undefined): CarPlacement {
  const { timeMs, speedMps = 0, headingDeg = last?.headingDeg ?? 0 } = fix;
  return placeCar(
    { position: fix, timeMs, speedMps, headingDeg, isOnRoute: false, alongM: 0 },
    undefined,
    last,
  );
}

/** Keeps the Map screen on the position, or on the map's own center while there is none on it. */
export function usePositionCamera(
  rig: CameraRig,
  view: CameraView,
  info: PackageInfo,
  isActive: boolean,
): void {
  const mode = useStore(rig, (state) => state.mode);

  useEffect(() => {
    const held = rig.pose();
    const { pitchDeg } = watchPosition(info.center, 0, view);
    if (held && rig.getState().mode === "free" && held.pitchDeg !== pitchDeg)
      rig.swingTo({ ...held, pitchDeg });
  }, [info, rig, view]);

  useEffect(() => {
    if (!isActive) return;
    let car: CarPlacement | undefined;
    let shownAtMs = 0;
    function show(fix: Fix | undefined): void {
      const before = car;
      car = fix && containsPoint(info.bounds, fix) ? placeFix(fix, before) : undefined;
      if (car === before && shownAtMs > 0) return;
      const pose = watchPosition(car?.position ?? info.center, car?.headingDeg, view);
      if (mode === "follow" && car && before) rig.glideTo(pose, glideTimeMs(Date.now() - shownAtMs));
      else if (mode === "follow") rig.swingTo(pose);
      rig.setState({ marker: car });
      shownAtMs = Date.now();
    }
    show(usePositionStore.getState().fix);
    return usePositionStore.subscribe(({ fix }, earlier) => fix !== earlier.fix && show(fix));
  }, [info, isActive, mode, rig, view]);
}
