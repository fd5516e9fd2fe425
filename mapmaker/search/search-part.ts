import type { BuildContext, PackagePart } from "../package-part";

export function createSearchPart(_context: BuildContext): PackagePart {
  return { relation() {}, wantsWay: () => false, node() {}, way() {}, write() {} };
}
