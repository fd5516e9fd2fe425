import type { RoadPath } from "../routing/road-path";
import type { RouteCamera } from "./route-cameras";
import { firstIndexBeyond } from "./route-lookup";

export type AlertKind = "camera" | "tollBooth" | "speedBump";

export interface RouteAlert {
  kind: AlertKind;
  atM: number;
  cameraId?: string;
  limitKmh?: number;
}

export function routeAlerts({ features }: RoadPath, cameras: readonly RouteCamera[]): RouteAlert[] {
  const alerts = cameras.map(({ camera, atM }): RouteAlert => ({
    kind: "camera",
    atM,
    cameraId: camera.id,
    limitKmh: camera.limitKmh,
  }));
  for (const { kind, atDistanceM } of features) {
    if (kind === "tollBooth" || kind === "speedBump") alerts.push({ kind, atM: atDistanceM });
  }
  return alerts.sort((a, b) => a.atM - b.atM);
}

const distanceOf = (alert: RouteAlert): number => alert.atM;

export function alertsBetween(alerts: readonly RouteAlert[], fromM: number, toM: number): RouteAlert[] {
  return alerts.slice(firstIndexBeyond(alerts, fromM, distanceOf), firstIndexBeyond(alerts, toM, distanceOf));
}
