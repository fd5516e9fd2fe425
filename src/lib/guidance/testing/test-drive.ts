import { previewTrip, stepTrip } from "../step-trip";
import { at, NOON_MS, PT_BR, rightTurnRoute } from "./drawn-route";

/** Drives the state machine by hand, in the drawing's metres, with a fix each second. */
export class TestDrive {
  nowMs = NOON_MS;
  effects = [];
  nearbyRoads = () => [];

  constructor(route, { from = [0, 0], first = { speedMps: 0 }, wording = PT_BR } = {}) {
    this.trip = previewTrip(route, wording, NOON_MS);
    this.place = from;
    this.send({ type: "start", fix: { ...at(...from), timeMs: NOON_MS, ...first } });
  }

  get prompts() {
    return this.effects.filter(({ type }) => type === "say");
  }

  get texts() {
    return this.prompts.map(({ text }) => text);
  }

  get requests() {
    return this.effects.filter(({ type }) => type === "findRoute");
  }

  promptsFor(maneuverIndex) {
    return this.prompts.filter((prompt) => prompt.maneuverIndex === maneuverIndex);
  }

  forget() {
    this.effects = [];
    return this;
  }

  send(event) {
    const { trip, effects } = stepTrip(this.trip, { nowMs: this.nowMs, ...event });
    this.trip = trip;
    this.effects.push(...effects.map((effect) => ({ ...effect, place: this.place })));
    return this;
  }

  fix(place, details = {}) {
    this.nowMs += 1000;
    this.place = place;
    const fix = { ...at(...place), timeMs: this.nowMs, ...details };
    return this.send({ type: "fix", fix, nearbyRoads: this.nearbyRoads(place) });
  }

  /** In a straight line. A `details` field set to undefined is left out of the fixes. */
  to([eastM, northM], speedMps = 10, details = {}) {
    const [fromEastM, fromNorthM] = this.place;
    const lengthM = Math.hypot(eastM - fromEastM, northM - fromNorthM);
    const headingDeg = ((Math.atan2(eastM - fromEastM, northM - fromNorthM) * 180) / Math.PI + 360) % 360;
    const steps = Math.max(1, Math.round(lengthM / speedMps));
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      const place = [fromEastM + share * (eastM - fromEastM), fromNorthM + share * (northM - fromNorthM)];
      this.fix(place, { speedMps, headingDeg, ...details });
    }
    return this;
  }

  stand(seconds, details = { speedMps: 0 }) {
    for (let second = 0; second < seconds; second++) this.fix(this.place, details);
    return this;
  }

  loseSignal(seconds) {
    for (let second = 0; second < seconds; second++) {
      this.nowMs += 1000;
      this.send({ type: "tick" });
    }
    return this;
  }
}

export const underWay = () => new TestDrive(rightTurnRoute()).to([0, 400]);
