import { writtenDistance, writtenDuration } from "@/lib/directions/formats";
import type { Lane, Route, Wording } from "@/lib/directions/route";
import { oneLine } from "../support/output";

const LABELS = {
  "pt-BR": {
    route: "Rota",
    alternative: "Alternativa",
    tolls: "pedágio",
    ferry: "balsa",
    unpaved: "sem pavimento",
  },
  en: { route: "Route", alternative: "Alternative", tolls: "tolls", ferry: "ferry", unpaved: "unpaved" },
};

const laneMarks = (lanes: Lane[]) => `  [${lanes.map((lane) => (lane.recommended ? "■" : "□")).join("")}]`;

/** A heading, then each step after the distance that leads to it. */
export function routeText(route: Route, wording: Wording): string {
  const labels = LABELS[wording.language];
  const facts = [
    writtenDistance(route.distanceM, wording),
    writtenDuration(route.durationS),
    route.viaName && `via ${route.viaName}`,
    route.hasTolls && labels.tolls,
    route.hasFerry && labels.ferry,
    route.unpavedM > 0 && `${writtenDistance(route.unpavedM, wording)} ${labels.unpaved}`,
  ];
  const steps = route.maneuvers.map(({ atDistanceM, text, lanes }, index) => {
    const after = index ? writtenDistance(atDistanceM - route.maneuvers[index - 1].atDistanceM, wording) : "";
    return `${after.padStart(9)}  ${oneLine(text)}${lanes ? laneMarks(lanes) : ""}`;
  });
  const heading = `${route.isAlternative ? labels.alternative : labels.route}: ${facts.filter(Boolean).join(" · ")}`;
  return [oneLine(heading), ...steps].join("\n");
}
