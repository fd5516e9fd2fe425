import type { Route, Wording } from "../directions/route";
import type { Fix } from "./fix";
import { previewTrip } from "./step-trip";
import type { Trip, TripEffect } from "./trip";
import { isTripActive, type TripState } from "./trip-progress";
import { type TripMap, TripRunner } from "./trip-runner";

export type DriveEvent = { timeS: number } & (
  | { event: "route"; route: Route }
  | { event: "prompt"; text: string; maneuverIndex?: number; distanceToManeuverM?: number }
  | { event: "rerouting" }
  | { event: "gps"; status: "searching" | "fixed" }
  | { event: "arrived" }
  | { event: "summary"; state: TripState; rerouteCount: number }
);

/** By then the signal is lost and told of, so the rest of a gap needs no ticks. */
const LONGEST_TICKING_S = 60;

/** Guides a drive with no clock but its fixes' own, as fast as they are given, and logs what happens. */
export class Replay {
  readonly runner: TripRunner;
  readonly events: DriveEvent[];
  private nowMs: number;

  /** `startMs` is the time of the first fix. */
  constructor(
    map: TripMap,
    route: Route,
    wording: Wording,
    private readonly startMs: number,
  ) {
    this.nowMs = startMs;
    this.events = [{ timeS: 0, event: "route", route }];
    this.runner = new TripRunner(previewTrip(route, wording, startMs), {
      map,
      nowMs: () => this.nowMs,
      onStep: (trip, effects, previous) => this.log(trip, effects, previous),
    });
  }

  get isOver(): boolean {
    return this.runner.trip.state !== "preview" && !isTripActive(this.runner.trip.state);
  }

  /** Lets a second pass with no fix. */
  tick(timeMs: number): void {
    this.nowMs = timeMs;
    this.runner.send({ type: "tick" });
  }

  async feed(fix: Fix): Promise<void> {
    const ticksUntilMs = Math.min(fix.timeMs - 500, this.nowMs + LONGEST_TICKING_S * 1000);
    while (this.nowMs + 1000 <= ticksUntilMs) this.tick(this.nowMs + 1000);
    this.nowMs = Math.max(this.nowMs, fix.timeMs);
    if (this.runner.trip.state === "preview") this.runner.send({ type: "start", fix });
    else await this.runner.receiveFix(fix);
    await this.runner.settled();
  }

  /** The whole log, in order of time, with its summary. */
  finish(): DriveEvent[] {
    const { state, rerouteCount } = this.runner.trip;
    const events = [...this.events].sort((a, b) => a.timeS - b.timeS);
    const timeS = Math.max(this.secondsAt(this.nowMs), events[events.length - 1].timeS);
    return [...events, { timeS, event: "summary", state, rerouteCount }];
  }

  private secondsAt(timeMs: number): number {
    return (timeMs - this.startMs) / 1000;
  }

  private log(trip: Trip, effects: readonly TripEffect[], previous: Trip): void {
    const timeS = this.secondsAt(this.nowMs);
    const { events } = this;
    if (trip.isSearching !== previous.isSearching) {
      events.push({ timeS, event: "gps", status: trip.isSearching ? "searching" : "fixed" });
    }
    if (trip.rerouteCount > previous.rerouteCount) events.push({ timeS, event: "rerouting" });
    if (trip.course.route !== previous.course.route)
      events.push({ timeS, event: "route", route: trip.course.route });
    for (const effect of effects) {
      if (effect.type !== "say") continue;
      const { text, maneuverIndex, distanceToManeuverM, startsAtMs } = effect;
      events.push({
        timeS: this.secondsAt(startsAtMs),
        event: "prompt",
        maneuverIndex,
        distanceToManeuverM,
        text,
      });
    }
    if (trip.state === "arrived" && previous.state !== "arrived") events.push({ timeS, event: "arrived" });
  }
}
