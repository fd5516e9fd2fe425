import { type Notice, noticePrompt, speakingTimeS } from "../directions/prompts";
import { roomToSpeakS, soonestS } from "./prompt-marks";
import { alertsBetween, type AlertKind, type RouteAlert } from "./route-alerts";
import { busyForS, isVoiceBusy, speak } from "./speak";
import type { Spot } from "./spot";
import { ALERTS, MOTION, PROMPTS } from "./thresholds";
import type { Speech, Step, Trip } from "./trip";

const WARNING_M: Record<AlertKind, number> = {
  camera: ALERTS.cameraM,
  tollBooth: ALERTS.tollBoothM,
  speedBump: ALERTS.speedBumpM,
};

function isDue(
  { kind, atM, cameraId }: RouteAlert,
  { alongM, speedMps, leadM }: Spot,
  speech: Speech,
): boolean {
  if (atM - alongM > WARNING_M[kind] + leadM) return false;
  if (atM - alongM < ALERTS.tooLateM[kind]) return false;
  if (atM <= (speech.alertsToldToM[kind] ?? -Infinity)) return false;
  if (kind === "camera") return cameraId !== speech.lastCameraId;
  return kind !== "speedBump" || speedMps * 3.6 >= ALERTS.speedBumpFromKmh;
}

function dueAlerts({ course, speech }: Trip, spot: Spot, withinM: number): RouteAlert[] {
  return alertsBetween(course.alerts, spot.alongM, spot.alongM + withinM).filter((each) =>
    isDue(each, spot, speech),
  );
}

export function isCameraDue(trip: Trip, spot: Spot): boolean {
  return dueAlerts(trip, spot, ALERTS.cameraM + spot.leadM).some(({ kind }) => kind === "camera");
}

/** The ways to say it, fullest first. */
function noticesOf({ kind, atM, limitKmh }: RouteAlert, alongM: number): Notice[] {
  const distanceM = Math.min(WARNING_M[kind], atM - alongM);
  if (kind !== "camera") return [kind === "tollBooth" ? { kind, distanceM } : { kind }];
  if (distanceM < ALERTS.cameraAheadM) return [{ kind, limitKmh }, { kind }];
  return [
    { kind, distanceM, limitKmh },
    { kind, distanceM },
  ];
}

function tell(step: Step, { kind, atM, cameraId }: RouteAlert, text: string): void {
  const { trip } = step;
  // What is queued behind a maneuver's prompt is as safe from being cut off as that prompt.
  const busyWithIndex = isVoiceBusy(step) ? trip.speech.busyWithIndex : undefined;
  speak(step, text);
  trip.speech = {
    ...trip.speech,
    busyWithIndex,
    alertsToldToM: { ...trip.speech.alertsToldToM, [kind]: atM + ALERTS.sameAlertM[kind] },
    lastCameraId: cameraId ?? trip.speech.lastCameraId,
  };
}

/** A camera must not go untold: it takes a silence of any length, or queues if it would be passed before one. */
function announceNearCamera(step: Step, spot: Spot, camera: RouteAlert): void {
  const { trip } = step;
  const busyS = busyForS(step);
  const leftS = soonestS(trip, spot, Math.max(0, camera.atM - spot.alongM - ALERTS.cameraAheadM / 2));
  const text = noticePrompt({ kind: "camera" }, trip.wording);
  const canWait = leftS > busyS + PROMPTS.pauseS;
  if (canWait && (busyS > 0 || speakingTimeS(text) > roomToSpeakS(trip, spot))) return;
  tell(step, camera, text);
}

/** The first prompt can last until such a camera is passed. A car that has not set off can wait for it. */
export function announceCameraAtStart(step: Step, spot: Spot): void {
  const { trip } = step;
  if (spot.speedMps >= MOTION.movingMps || isVoiceBusy(step)) return;
  const camera = dueAlerts(trip, spot, ALERTS.cameraAheadM).find(({ kind }) => kind === "camera");
  if (camera) tell(step, camera, noticePrompt({ kind: "camera" }, trip.wording));
}

/** Cameras, toll booths and lombadas wait for a silence long enough not to delay a maneuver's prompt. */
export function announceAlerts(step: Step, spot: Spot): void {
  const { trip } = step;
  const due = dueAlerts(trip, spot, Math.max(ALERTS.cameraM, ALERTS.tollBoothM) + spot.leadM);
  const nearCamera = due.find(
    ({ kind, atM }) => kind === "camera" && atM - spot.alongM <= ALERTS.cameraLastChanceM,
  );
  const alert: RouteAlert | undefined = nearCamera ?? due[0];
  if (!alert) return;
  const roomS = isVoiceBusy(step) ? 0 : roomToSpeakS(trip, spot);
  const text = noticesOf(alert, spot.alongM)
    .map((notice) => noticePrompt(notice, trip.wording))
    .find((each) => speakingTimeS(each) <= roomS);
  if (text) tell(step, alert, text);
  else if (nearCamera) announceNearCamera(step, spot, nearCamera);
}
