import { fileURLToPath } from "node:url";

/** The folder of package.json. This file and the bundles in dist/ both lie two folders below it. */
export const PACKAGE_ROOT = fileURLToPath(new URL("../..", import.meta.url));
