import { readCameras } from "../cameras/read-cameras";
import type { ImportedRow, ImportedSet } from "../database/data-sets";
import { readPlaces } from "../places/read-places";
import { readIncidents } from "../traffic/read-incidents";

const READERS: { [Name in ImportedSet]: (file: string) => Promise<ImportedRow<Name>[]> } = {
  places: readPlaces,
  cameras: readCameras,
  incidents: readIncidents,
};

/** Runs in the command's own process, so that a huge or bad file can neither stall nor stop the server. */
export function readImport<Name extends ImportedSet>(
  dataSet: Name,
  file: string,
): Promise<ImportedRow<Name>[]> {
  return READERS[dataSet](file);
}
