import { shallow } from "zustand/shallow";
import { messagesNow } from "@/i18n";
import { tripMessages } from "@/i18n/trip";
import type { Route } from "@/lib/directions/route";
import { distanceM } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/guidance/fix";
import { previewTrip } from "@/lib/guidance/step-trip";
import { DEVIATION, REROUTE } from "@/lib/guidance/thresholds";
import type { Trip, TripEffect } from "@/lib/guidance/trip";
import { isTripActive } from "@/lib/guidance/trip-progress";
import { TripRunner } from "@/lib/guidance/trip-runner";
import type { EngineClient } from "@/platform/engine/engine-client";
import { startHeartbeat } from "@/platform/location/heartbeat";
import { voice } from "@/platform/voice/voice";
import type { Place } from "@/types/place";
import { useRoadAlertsStore } from "../online/road-alerts-store";
import { usePositionStore } from "../position-store";
import { currentWording, useSettingsStore } from "../settings-store";
import { setFixFollower } from "./position-feed";
import { SimulatedDrive } from "./simulated-drive";
import type { TripData, TripDataStore } from "./trip-data";
import { tripMap } from "./trip-map";

const HEARTBEAT_MS = 500;

/**
 * One trip from Start to its end. Fixes drive it, so it needs no screen and no timer: the heartbeat only
 * notices a lost signal, and lowers the banner, while no fix comes.
 */
export class TripSession {
  readonly runner: TripRunner;
  readonly simulation?: SimulatedDrive;
  private readonly stopping = new AbortController();
  private stopHeartbeat?: () => void;
  private bannerUntilMs = 0;

  constructor(
    private readonly store: TripDataStore,
    engine: EngineClient,
    route: Route,
    private readonly destination: Place,
  ) {
    const { simulation, departAtMs } = store.getState();
    const map = tripMap(engine, () => this.runner.trip.course.route, this.stopping.signal);
    if (simulation)
      this.simulation = new SimulatedDrive(route, map, departAtMs ?? Date.now(), () => this.speedFactor);
    const nowMs = (): number => this.simulation?.nowMs ?? Date.now();
    this.runner = new TripRunner(previewTrip(route, currentWording(), nowMs()), {
      map,
      nowMs,
      onStep: (trip, effects, previous) => this.carryOut(trip, effects, previous),
    });
  }

  private get speedFactor(): number {
    return this.store.getState().simulation?.speedFactor ?? 1;
  }

  begin(): void {
    const texts = messagesNow(tripMessages);
    const notification = {
      title: texts.notificationTitle,
      body: texts.notificationBody(this.destination.name),
    };
    const { fix } = usePositionStore.getState();
    const { origin } = this.store.getState();
    void setFixFollower({
      notification: this.simulation ? undefined : notification,
      onFix: (each) => this.onFix(each),
    });
    this.syncVoice();
    this.runner.setCameras(useRoadAlertsStore.getState().cameras);
    const firstFix = this.simulation ? undefined : fix;
    // A browser reports only changes, so a parked car's fix can be old and still right.
    this.runner.send({
      type: "start",
      fix: firstFix && { ...firstFix, timeMs: Math.max(firstFix.timeMs, Date.now() - 1000) },
    });
    if (!isTripActive(this.runner.trip.state)) return;
    if (firstFix && origin && distanceM(firstFix, origin) > DEVIATION.offM)
      this.runner.send({ type: "roadsChanged" });
    this.stopHeartbeat = startHeartbeat(HEARTBEAT_MS, () => this.onTick());
    this.simulation?.run();
  }

  /** Tells the trip of the voice's settings, Mute and calls. */
  syncVoice(): void {
    const isSilent =
      this.store.getState().isMuted || !useSettingsStore.getState().voiceOn || voice.isInCall();
    const wording = currentWording();
    const { trip } = this.runner;
    if (isSilent !== trip.isSilent || !shallow(wording, trip.wording)) {
      this.runner.send({ type: "voice", wording, isSilent });
    }
  }

  private async onFix(fix: Fix): Promise<void> {
    this.syncVoice();
    await this.runner.receiveFix(fix);
    // In the background, nothing runs once this promise has settled.
    await this.runner.settled();
  }

  private onTick(): void {
    this.syncVoice();
    this.runner.send({ type: "tick" });
  }

  private carryOut(trip: Trip, effects: readonly TripEffect[], previous: Trip): void {
    if (previous.state === "ended") return;
    for (const effect of effects) {
      if (effect.type === "stopSpeaking") voice.stop();
      if (effect.type !== "say") continue;
      // The voice cannot keep up with a sped-up drive, and its queue would run ever later.
      void voice.say(effect.text, trip.wording.language, {
        interrupt: effect.interrupts || this.speedFactor > 1,
      });
    }
    if (trip.state === "preview") return;
    if (trip.course.route !== previous.course.route) this.simulation?.follow(trip.course.route);
    if (!isTripActive(trip.state)) this.release();
    if (trip.rerouteCount > previous.rerouteCount) this.bannerUntilMs = Date.now() + REROUTE.bannerS * 1000;
    if (trip.state !== "ended") this.show(trip);
  }

  private bannerFor({ state, noRouteAt, isSearching }: Trip): TripData["banner"] {
    if (!isTripActive(state)) return undefined;
    if (Date.now() < this.bannerUntilMs || (state === "rerouting" && !noRouteAt)) return "rerouting";
    if (isSearching) return "gpsSearching";
    return noRouteAt && "noNewRoute";
  }

  private show(trip: Trip): void {
    const { state, progress, rerouteCount, course } = trip;
    const shown = this.store.getState();
    const next = { state, progress, rerouteCount, route: course.route, banner: this.bannerFor(trip) };
    if (!shallow({ ...shown, ...next }, shown)) this.store.setState(next);
  }

  private release(): void {
    if (this.stopping.signal.aborted) return;
    this.stopping.abort();
    this.stopHeartbeat?.();
    this.simulation?.stop();
    void setFixFollower(undefined);
  }
}
