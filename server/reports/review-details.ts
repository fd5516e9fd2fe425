import type { LatLon } from "@/lib/geo/coordinates";
import type { ReportType } from "@/types/api";
import { looksSwapped } from "../../mapmaker/input/swapped-position";

/** What the operator adds to a report to make it a MapChange. */
export interface ReviewDetails {
  /** In place of the reported point. */
  line?: LatLon[];
  attrs: Record<string, string | number | boolean | undefined>;
}

/** Each detail's option, and the types of report that can use it. */
const DETAIL_USES: Record<string, [option: string, ...types: ReportType[]]> = {
  name: ["--name", "name", "newRoad"],
  limitKmh: ["--limit", "speedLimit", "newRoad"],
  restriction: ["--restriction", "turnRestriction"],
  oneWay: ["--one-way", "roadClosed", "newRoad"],
  roadClass: ["--road-class", "newRoad"],
  unpaved: ["--unpaved", "newRoad"],
};

function missingDetail(type: ReportType, { line, attrs }: ReviewDetails): string | undefined {
  if (type === "name" && !attrs.name) return "--name, the road's right name";
  if (type === "speedLimit" && !attrs.limitKmh) return "--limit, the right limit in km/h";
  if (type === "turnRestriction" && !line) return "--line, along the road in, the junction and the road out";
  if (type === "newRoad" && !line) return "--line, the course of the new road";
  if (attrs.oneWay && !line) return "--line, to give --one-way its direction";
  return undefined;
}

/** Phones keep a published change for good, so a detail that would be dropped or misread stops it. */
export function checkDetails(type: ReportType, details: ReviewDetails): void {
  for (const [name, [option, ...types]] of Object.entries(DETAIL_USES)) {
    if (details.attrs[name] !== undefined && !types.includes(type)) {
      throw new Error(`this ${type} report cannot take ${option}`);
    }
  }
  const missing = missingDetail(type, details);
  if (missing) throw new Error(`this ${type} report needs ${missing}`);
  if (details.line?.length === 1) throw new Error("--line needs two points or more");
  if (details.line?.some(looksSwapped)) throw new Error("--line takes LAT,LON: these look swapped");
}
