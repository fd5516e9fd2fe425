import type { Road } from "../../map-package/road";

export const road = (tags: Partial<Road> = {}): Road => ({
  roadClass: "secondary",
  isLink: false,
  isRoundabout: false,
  isOneWay: false,
  isToll: false,
  isUnpaved: false,
  isBridge: false,
  isTunnel: false,
  isLocalAccess: false,
  speedLimitKmh: 50,
  ...tags,
});
