import { useEffect, useState } from "react";
import { type SharedValue, useReducedMotion, useSharedValue } from "react-native-reanimated";
import { type CameraRig, createCameraRig } from "@/lib/camera/camera-rig";

/** A screen's camera, with the values that its compass, marker and horizon move by without rendering. */
export interface MapCamera {
  rig: CameraRig;
  bearingDeg: SharedValue<number>;
  /** From 0, flat, to 1. */
  tilt: SharedValue<number>;
}

export function useMapCamera({ recentersItself }: { recentersItself: boolean }): MapCamera {
  const reducesMotion = useReducedMotion();
  const bearingDeg = useSharedValue(0);
  const tilt = useSharedValue(0);
  const [camera] = useState(() => ({
    rig: createCameraRig({ recentersItself, reducesMotion }),
    bearingDeg,
    tilt,
  }));
  useEffect(() => camera.rig.stop, [camera]);
  return camera;
}
