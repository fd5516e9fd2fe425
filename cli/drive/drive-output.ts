import { writtenDistance, writtenDuration } from "@/lib/directions/formats";
import type { Wording } from "@/lib/directions/route";
import type { DriveEvent } from "@/lib/guidance/replay";
import { oneLine, roundTo } from "../support/output";
import { routeJson } from "../support/route-json";

const LABELS = {
  "pt-BR": {
    route: "Rota",
    rerouting: "Fora da rota",
    searching: "Procurando GPS",
    fixed: "GPS de volta",
    arrived: "Chegada",
    hasArrived: "Chegou ao destino",
    hasNotArrived: "O trajeto acabou antes do destino",
    reroutes: "Recálculos",
  },
  en: {
    route: "Route",
    rerouting: "Off the route",
    searching: "Searching for GPS",
    fixed: "GPS is back",
    arrived: "Arrival",
    hasArrived: "Arrived",
    hasNotArrived: "The track ended before the destination",
    reroutes: "Reroutes",
  },
};

export function eventJson(event: DriveEvent): object {
  const timeS = roundTo(event.timeS, 2);
  if (event.event === "route") return { timeS, event: "route", ...routeJson(event.route) };
  if (event.event !== "prompt" || event.distanceToManeuverM === undefined) return { ...event, timeS };
  return { ...event, timeS, distanceToManeuverM: Math.round(event.distanceToManeuverM) };
}

function describe(event: DriveEvent, wording: Wording): string {
  const labels = LABELS[wording.language];
  switch (event.event) {
    case "route":
      return `${labels.route}: ${writtenDistance(event.route.distanceM, wording)} · ${writtenDuration(event.route.durationS)}`;
    case "prompt":
      return `“${oneLine(event.text)}”`;
    case "gps":
      return labels[event.status];
    case "summary":
      return `${event.state === "arrived" ? labels.hasArrived : labels.hasNotArrived}. ${labels.reroutes}: ${event.rerouteCount}`;
    default:
      return labels[event.event];
  }
}

export function eventText(event: DriveEvent, wording: Wording): string {
  const wholeS = Math.floor(event.timeS);
  const clock = `${Math.floor(wholeS / 60)}:${String(wholeS % 60).padStart(2, "0")}`;
  return `${clock.padStart(7)}  ${describe(event, wording)}`;
}
