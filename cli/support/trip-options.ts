import { Option, type Command } from "commander";
import type { Language, Units } from "@/lib/directions/route";
import type { RouteRequest } from "@/lib/engine/engine-api";
import type { LatLon } from "@/lib/geo/coordinates";
import {
  numberParser,
  parseAvoid,
  parseIsoTime,
  parseLanguage,
  parseLatLon,
  type Avoidable,
  type ClockTime,
} from "./option-parsers";

export interface TripOptions {
  map: string;
  from?: LatLon;
  to?: LatLon;
  depart?: ClockTime;
  heading?: number;
  avoid?: Avoidable[];
  lang: Language;
  units: Units;
  changes?: string;
  json?: boolean;
  /** False with `--no-street-names`, where a command has it. */
  streetNames?: boolean;
}

/** The options that `route` and `drive` share. */
export function addTripOptions(command: Command): Command {
  return command
    .requiredOption("--map <file>", "the map package")
    .option("--from <lat,lon>", "the start", parseLatLon)
    .option("--to <lat,lon>", "the destination", parseLatLon)
    .option("--depart <iso-time>", "when to leave; with no zone, local time at the start", parseIsoTime)
    .option("--heading <deg>", "the car's direction at the start, clockwise from north", numberParser(0, 360))
    .option("--avoid <tolls,unpaved>", "roads to keep off where there is another way", parseAvoid)
    .option("--lang <pt-BR|en>", "the language of the directions", parseLanguage, "pt-BR")
    .addOption(
      new Option("--units <units>", "for distances in directions").choices(["km", "mi"]).default("km"),
    )
    .option("--changes <file>", "a JSON list of map changes to apply")
    .option("--json", "print JSON");
}

async function epochMsAt({ lat, lon }: LatLon, { clockMs, utcOffsetMin }: ClockTime): Promise<number> {
  utcOffsetMin ??= (await import("../../mapmaker/speed-model/time-zone")).utcOffsetMinAt(lat, lon);
  return clockMs - utcOffsetMin * 60_000;
}

/** `defaultDepartAtMs` counts when there is no `--depart`. */
export async function tripRequest(
  options: TripOptions,
  from: LatLon,
  to: LatLon,
  defaultDepartAtMs = Date.now(),
): Promise<RouteRequest> {
  return {
    from,
    to,
    departAtMs: options.depart ? await epochMsAt(from, options.depart) : defaultDepartAtMs,
    headingDeg: options.heading,
    avoidTolls: options.avoid?.includes("tolls") ?? false,
    avoidUnpaved: options.avoid?.includes("unpaved") ?? false,
    wording: { language: options.lang, units: options.units, streetNamesOn: options.streetNames ?? true },
  };
}
