import type { BuildContext, PackagePart } from "../package-part";
import { readMeasuredSpeeds } from "../speed-model/measured-speeds";
import { assignArcKinds } from "./arc-kinds";
import { buildHierarchy } from "./hierarchy/build-hierarchy";
import { RoadCollector } from "./road-collector";
import { writeRoadTables } from "./road-tables";
import { buildTopology } from "./topology";
import { compileTurnBans } from "./turn-bans";

class RoadsPart extends RoadCollector implements PackagePart {
  async write(): Promise<void> {
    const { context } = this;
    const measuredSpeeds = context.speedsFile ? await readMeasuredSpeeds(context.speedsFile) : undefined;
    context.progress("Joining roads", 0);
    const topology = buildTopology(this, context);
    const bans = compileTurnBans(this, topology, context);
    context.progress("Joining roads", 0.3);
    const arcs = assignArcKinds(this, topology, bans, measuredSpeeds);
    const hierarchy = buildHierarchy(topology, arcs, (doneShare) =>
      context.progress("Ranking roads", doneShare),
    );
    writeRoadTables({ roads: this, topology, arcs, bans, hierarchy }, context);
  }
}

export function createRoadsPart(context: BuildContext): PackagePart {
  return new RoadsPart(context);
}
