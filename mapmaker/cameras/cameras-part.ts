import { bearingDeg, type LatLon, spanBearingDeg } from "@/lib/geo/coordinates";
import type { SpeedCamera } from "@/lib/map-package/map-change";
import type { OsmNode, OsmRelation, OsmWay, Tags } from "../osm/osm-elements";
import type { BuildContext, PackagePart } from "../package-part";
import { readWayRules } from "../road-rules/way-rules";
import { CAMERA_FILE_SUFFIX, cameraFileText } from "./camera-file";
import { cameraHeadingDeg, type HeadingClues } from "./camera-heading";

const SPEED_ENFORCEMENTS = ["maxspeed", "average_speed"];

interface Enforcement {
  tags: Tags;
  fromId?: number;
  toId?: number;
}

interface FoundCamera {
  node: OsmNode;
  roads: HeadingClues["roads"];
  roadLimitKmh?: number;
}

function limitKmhOf(tags: Tags | undefined): number | undefined {
  return /^\d+( ?km\/h)?$/.test(tags?.maxspeed ?? "") ? parseInt(tags?.maxspeed ?? "") : undefined;
}

/** Collects OSM's speed cameras, and works out from their roads and relations which way each one watches. */
export function createCamerasPart(context: BuildContext): PackagePart {
  const enforcementsByDevice = new Map<number, Enforcement[]>();
  const found = new Map<number, FoundCamera>();
  const ends = new Map<number | undefined, LatLon | undefined>();
  let isCameraByIndex = new Uint8Array(0);

  function relation({ tags, members }: OsmRelation): void {
    if (tags.type !== "enforcement" || !SPEED_ENFORCEMENTS.includes(tags.enforcement ?? "")) return;
    const idsOf = (wanted: string) =>
      members.filter(({ type, role }) => type === "node" && role === wanted).map(({ ref }) => ref);
    const [fromIds, toIds] = [idsOf("from"), idsOf("to")];
    for (const id of [...fromIds, ...toIds]) ends.set(id, undefined);
    for (const deviceId of idsOf("device")) {
      const toId = fromIds.length === 1 ? toIds[0] : undefined;
      const added = (fromIds.length > 0 ? fromIds : [undefined]).map((fromId) => ({ tags, fromId, toId }));
      enforcementsByDevice.set(deviceId, [...(enforcementsByDevice.get(deviceId) ?? []), ...added]);
    }
  }

  function addRoad(camera: FoundCamera, { tags, lats, lons }: OsmWay, at: number): void {
    const rules = readWayRules(tags);
    const [before, after] = [at - 1, at + 1].map((i) => (Number.isFinite(lats[i]) ? i : at));
    if (!rules || before === after) return;
    camera.roads.push({
      forwardDeg: spanBearingDeg(lats[before], lons[before], lats[after], lons[after]),
      isForwardOpen: rules.forward.isOpen,
      isBackwardOpen: rules.backward.isOpen,
    });
    camera.roadLimitKmh = camera.roads.length === 1 ? limitKmhOf(tags) : undefined;
  }

  function way(road: OsmWay): void {
    const { nodeIds, nodeIndexes, lats, lons } = road;
    for (let i = 0; i < nodeIndexes.length; i++) {
      const camera = isCameraByIndex[nodeIndexes[i]] ? found.get(nodeIds[i]) : undefined;
      if (camera) addRoad(camera, road, i);
      // Ends have no tags, so only their ways bring their positions.
      if (ends.has(nodeIds[i]) && !Number.isNaN(lats[i]))
        ends.set(nodeIds[i], { lat: lats[i], lon: lons[i] });
    }
  }

  function toCamera({ node, roads, roadLimitKmh }: FoundCamera): SpeedCamera {
    const enforcements = enforcementsByDevice.get(node.id) ?? [];
    const enforcedDeg = enforcements.flatMap(({ fromId, toId }) => {
      const from = ends.get(fromId);
      return from ? [bearingDeg(from, ends.get(toId) ?? node)] : [];
    });
    const { id, lat, lon, tags } = node;
    return {
      id: `osm-${id}`,
      lat,
      lon,
      heading: cameraHeadingDeg({
        direction: tags.direction,
        roads,
        enforcedDeg: enforcedDeg.length === enforcements.length ? enforcedDeg : [],
      }),
      limitKmh: limitKmhOf(tags) ?? limitKmhOf(enforcements[0]?.tags) ?? roadLimitKmh,
    };
  }

  return {
    relation,
    way,
    wantsWay: (_id, tags) =>
      tags.highway !== undefined && !/^(footway|path|cycleway|steps)$/.test(tags.highway),
    begin(wayNodeCount) {
      isCameraByIndex = new Uint8Array(wayNodeCount);
    },
    node(node, nodeIndex) {
      if (node.tags.highway !== "speed_camera" && !enforcementsByDevice.has(node.id)) return;
      found.set(node.id, { node, roads: [] });
      if (nodeIndex >= 0) isCameraByIndex[nodeIndex] = 1;
    },
    write() {
      context.writeSidecar(CAMERA_FILE_SUFFIX, cameraFileText([...found.values()].map(toCamera)));
    },
  };
}
