import { rmSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { OperationCall } from "./operations";

// Only one process may open the embedded database. While the server has it, the operator's command
// hands its work over, at a loopback port whose address and key only the data folder's owner can read.

/** Counts changes to the file and to the calls, since a server may outlive an update of the command. */
export const DOOR_FORMAT = 2;

export interface DoorFile {
  format: number;
  url: string;
  key: string;
}

export interface DoorAnswer {
  result?: unknown;
  failure?: { message: string };
}

export const doorFileIn = (dataDir: string) => path.join(dataDir, "operator.json");

/** For whoever takes the folder's lock: a killed server leaves its file behind. */
export function forgetOperatorDoor(dataDir: string): void {
  rmSync(doorFileIn(dataDir), { force: true });
}

/** Undefined when no server has a door open. */
export async function askRunningServer(
  dataDir: string,
  call: OperationCall,
): Promise<{ result?: unknown } | undefined> {
  const door = await readFile(doorFileIn(dataDir), "utf8")
    .then((text) => JSON.parse(text) as DoorFile)
    .catch(() => undefined);
  if (!door) return undefined;
  if (door.format !== DOOR_FORMAT) throw new Error("the running server is of another version: restart it");
  const headers = { authorization: door.key, "content-type": "application/json" };
  const response = await fetch(door.url, { method: "POST", headers, body: JSON.stringify(call) }).catch(
    (cause) => {
      throw new Error("the server stopped before it answered: check whether the command took effect", {
        cause,
      });
    },
  );
  if (!response.ok) throw new Error(`the running server refused the command (HTTP ${response.status})`);
  const { result, failure } = (await response.json()) as DoorAnswer;
  if (failure) throw new Error(failure.message);
  return { result };
}
