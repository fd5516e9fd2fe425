import type { BuildContext, PackagePart } from "../package-part";

export function createTilesPart(_context: BuildContext): PackagePart {
  return { relation() {}, wantsWay: () => false, node() {}, way() {}, write() {} };
}
