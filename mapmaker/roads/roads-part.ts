import type { BuildContext, PackagePart } from "../package-part";

export function createRoadsPart(_context: BuildContext): PackagePart {
  return { relation() {}, wantsWay: () => false, node() {}, way() {}, write() {} };
}
