import { type Notice, noticePrompt, speakingTimeS } from "../directions/prompts";
import { roomToSpeakS, type Spot } from "./prompt-marks";
import { alertsBetween, type AlertKind, type RouteAlert } from "./route-alerts";
import { isVoiceBusy, speak } from "./speak";
import { ALERTS, PROMPTS } from "./thresholds";
import type { Speech, Step } from "./trip";

const WARNING_M: Record<AlertKind, number> = {
  camera: ALERTS.cameraM,
  tollBooth: ALERTS.tollBoothM,
  speedBump: ALERTS.speedBumpM,
};

function isDue({ kind, atM, cameraId }: RouteAlert, { alongM, speedMps }: Spot, speech: Speech): boolean {
  if (atM - alongM > WARNING_M[kind] + PROMPTS.leadS * speedMps) return false;
  if (atM - alongM < ALERTS.tooLateM[kind]) return false;
  if (atM <= (speech.alertsToldToM[kind] ?? -Infinity)) return false;
  if (kind === "camera") return cameraId !== speech.lastCameraId;
  return kind !== "speedBump" || speedMps * 3.6 >= ALERTS.speedBumpFromKmh;
}

function noticeOf({ kind, atM, limitKmh }: RouteAlert, alongM: number): Notice {
  const distanceM = Math.min(WARNING_M[kind], atM - alongM);
  if (kind === "camera") return { kind, distanceM, limitKmh };
  return kind === "tollBooth" ? { kind, distanceM } : { kind };
}

/** Cameras, toll booths and lombadas wait for a silence long enough not to delay a maneuver's prompt. */
export function announceAlerts(step: Step, spot: Spot): void {
  const { trip } = step;
  const isDeparting = trip.speech.busyWithIndex === 0;
  if (isVoiceBusy(step) && !isDeparting) return;
  const untilM = spot.alongM + Math.max(ALERTS.cameraM, ALERTS.tollBoothM) + PROMPTS.leadS * spot.speedMps;
  const alert = alertsBetween(trip.course.alerts, spot.alongM, untilM).find((each) =>
    isDue(each, spot, trip.speech),
  );
  if (!alert) return;
  const [full, brief] = [alert, { ...alert, limitKmh: undefined }].map((each) =>
    noticePrompt(noticeOf(each, spot.alongM), trip.wording),
  );
  // A camera just after the start queues behind the departure, since the next silence may come too late.
  const roomS = isVoiceBusy(step) ? 0 : roomToSpeakS(trip, spot);
  const text = speakingTimeS(full) <= roomS ? full : brief;
  const isLastChance = alert.kind === "camera" && alert.atM - spot.alongM <= ALERTS.cameraLastChanceM;
  if (speakingTimeS(text) > roomS && !isLastChance) return;
  speak(step, text);
  trip.speech = {
    ...trip.speech,
    alertsToldToM: { ...trip.speech.alertsToldToM, [alert.kind]: alert.atM + ALERTS.sameAlertM[alert.kind] },
    lastCameraId: alert.cameraId ?? trip.speech.lastCameraId,
  };
}
