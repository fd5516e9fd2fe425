import type { Route, Wording } from "../directions/route";
import { isOnEarth } from "../geo/coordinates";
import type { NearbyRoad } from "../routing/road-path";
import { announce } from "./announce";
import { hasArrived } from "./arrival";
import { type Fix, isAccurate, offRouteM } from "./fix";
import { doubted, isSpike, nextMotion } from "./motion";
import { progressOf } from "./progress";
import { considerNewRoute, receiveRoute } from "./rerouting";
import { roadUnderCar } from "./road-under-car";
import { routeAlerts } from "./route-alerts";
import type { RouteCamera } from "./route-cameras";
import { waitForSignal } from "./signal-loss";
import { oweInstruction, speakNotice } from "./speak";
import { ALERTS, GPS, MATCHING, MOTION } from "./thresholds";
import { freshCourse, timeLeap, trackCar } from "./tracking";
import type { Step, Trip, TripEvent } from "./trip";
import { isTripActive } from "./trip-progress";

export function previewTrip(route: Route, wording: Wording, nowMs: number): Trip {
  const course = freshCourse(route, nowMs);
  return {
    ...course,
    state: "preview",
    wording,
    isSilent: false,
    isSearching: false,
    rerouteCount: 0,
    lastFixMs: -Infinity,
    lastSignalMs: nowMs,
    speech: {
      busyUntilMs: -Infinity,
      maneuverIndex: 0,
      markM: 0,
      owes: "departure",
      hasToldLoss: false,
      alertsToldToM: {},
    },
    wantsUpdate: false,
    progress: progressOf(course, nowMs),
  };
}

/** On the route and sure of it, the other roads cannot change anything, and need not be read. */
export function needsNearbyRoads({ deviation, match }: Trip): boolean {
  return !deviation.hasJoined || !deviation.isOnRoute || match.offsetM > MATCHING.doubtM;
}

function arrive(step: Step): void {
  const { trip } = step;
  const { maneuvers } = trip.course.route;
  const { side, walkM } = maneuvers[maneuvers.length - 1];
  trip.state = "arrived";
  trip.replanning = undefined;
  trip.noRouteAt = undefined;
  speakNotice(step, trip.deviation.isOnRoute ? { kind: "arrived", side, walkM } : { kind: "arrived" });
}

function receiveFix(step: Step, fix: Fix, nearbyRoads: readonly NearbyRoad[] = []): void {
  const { trip, nowMs } = step;
  if (!(fix.timeMs > trip.lastFixMs) || !isOnEarth(fix)) return;
  const elapsedS = trip.motion ? (fix.timeMs - trip.lastFixMs) / 1000 : 0;
  trip.lastFixMs = fix.timeMs;
  if (!isAccurate(fix)) return waitForSignal(step, true);
  if (isSpike(trip.motion, fix)) {
    timeLeap(trip, fix, elapsedS);
    return announce(step);
  }

  const isFirst = !trip.motion;
  const from = trip.motion?.fix ?? fix;
  trip.lastSignalMs = fix.timeMs;
  trip.motion = nextMotion(trip.motion, fix);
  trip.road = roadUnderCar(trip.motion, nearbyRoads, trip.road);
  trackCar(trip, elapsedS);
  if (isFirst && trip.match.alongM > offRouteM(fix)) trip.motion = doubted(trip.motion);

  const isFresh = nowMs - fix.timeMs <= GPS.staleS * 1000;
  if (nowMs - fix.timeMs < GPS.silenceS * 1000) trip.isSearching = false;
  const { isOnRoute, offS, backwardsS } = trip.deviation;
  const mayBeOnRoute =
    offS === undefined && backwardsS === undefined && trip.motion.speedMps >= MOTION.movingMps;
  if (hasArrived(trip.course.route, { from, to: fix, alongM: trip.match.alongM, isOnRoute, mayBeOnRoute }))
    return arrive(step);
  if (!isFresh) return;
  considerNewRoute(step);
  announce(step);
}

function changeVoice(step: Step, wording: Wording, isSilent: boolean): void {
  const { trip } = step;
  const wasSilent = trip.isSilent;
  trip.wording = wording;
  trip.isSilent = isSilent;
  if (trip.state === "preview" || isSilent === wasSilent) return;
  if (isSilent) {
    step.effects.push({ type: "stopSpeaking" });
    trip.speech = { ...trip.speech, busyUntilMs: -Infinity };
  } else {
    // A signal that came and went meanwhile is no news.
    trip.speech = { ...trip.speech, hasToldLoss: false };
    oweInstruction(step);
  }
}

function receiveCameras(step: Step, cameras: readonly RouteCamera[]): void {
  const { trip } = step;
  const { timeMs, isEstimate, alongM } = trip.progress;
  trip.course = { ...trip.course, alerts: routeAlerts(trip.course.route, cameras) };
  trip.progress = progressOf(trip, timeMs, trip.progress, isEstimate ? alongM : undefined);
  trip.speech = { ...trip.speech, heldUntilMs: undefined };
  announce(step);
}

function start(step: Step, fix: Fix | undefined): void {
  const { trip, nowMs } = step;
  trip.state = "guiding";
  trip.lastSignalMs = nowMs;
  if (fix) receiveFix(step, fix);
  else announce(step);
}

function drive(step: Step, event: TripEvent): void {
  const { trip } = step;
  switch (event.type) {
    case "fix":
      return receiveFix(step, event.fix, event.nearbyRoads);
    case "tick":
      waitForSignal(step, false);
      return announce(step);
    case "routeFound":
      receiveRoute(step, event.route);
      return announce(step);
    case "roadsChanged":
      trip.wantsUpdate = true;
      return considerNewRoute(step);
  }
}

/** The trip's one rule book: a state and an event in, the next state and what to do about it out. */
export function stepTrip(previous: Trip, event: TripEvent): Pick<Step, "trip" | "effects"> {
  const step: Step = { trip: { ...previous }, effects: [], nowMs: event.nowMs };
  if (event.type === "voice") {
    changeVoice(step, event.wording, event.isSilent);
  } else if (event.type === "camerasComing") {
    step.trip.speech = { ...previous.speech, heldUntilMs: event.nowMs + ALERTS.cameraLookUpS * 1000 };
  } else if (event.type === "cameras") {
    receiveCameras(step, event.cameras);
  } else if (event.type === "end") {
    step.trip.state = "ended";
    step.effects.push({ type: "stopSpeaking" });
  } else if (event.type === "start") {
    if (previous.state === "preview") start(step, event.fix);
  } else if (isTripActive(previous.state)) {
    drive(step, event);
  }
  return step;
}
