import type { KeepCurrent } from "../database/data-sets";
import type { Database } from "../database/database";
import { createJsonCache } from "../http/json-cache";
import { listChanges } from "./publish-changes";

/** The changes published on a day or after it, as JSON. */
export function createChangeFeed(database: Database, keepCurrent: KeepCurrent) {
  const current = keepCurrent("changes", async () => ({
    all: await listChanges(database),
    asJson: createJsonCache(),
  }));
  return async (since = ""): Promise<Buffer> => {
    const { all, asJson } = await current();
    return asJson(since, () => all.filter(({ publishedDate }) => publishedDate >= since));
  };
}
