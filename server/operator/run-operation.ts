import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { type DatabaseLocation, openDatabase } from "../database/database";
import { tryLockFolder } from "../database/folder-lock";
import { askRunningServer, forgetOperatorDoor } from "./ask-server";
import type { OperationCall, OperationName, Operations } from "./operations";

const LONGEST_WAIT_MS = 60_000;
const RETRY_MS = 100;

async function runHere(location: DatabaseLocation, call: OperationCall): Promise<unknown> {
  const { callOperation } = await import("./operations");
  const { database, close } = await openDatabase(location);
  return callOperation(database, call).finally(close);
}

async function runOnEmbedded(dataDir: string, call: OperationCall): Promise<unknown> {
  // A mistyped folder would otherwise be a new database with no reports in it.
  if (call.name !== "importRows" && call.name !== "publishChanges" && !existsSync(dataDir)) {
    throw new Error(`${dataDir} does not exist: give the server's data folder with --data`);
  }
  for (const endMs = Date.now() + LONGEST_WAIT_MS; Date.now() < endMs; await sleep(RETRY_MS)) {
    const lock = tryLockFolder(dataDir);
    if (lock) {
      forgetOperatorDoor(dataDir);
      return runHere({ dataDir }, call).finally(lock.release);
    }
    const answer = await askRunningServer(dataDir, call);
    if (answer) return answer.result;
  }
  throw new Error(`another command is still using ${dataDir}`);
}

/** Runs one of the operator's commands, whether or not a server is running on the same data. */
export function runOperation<Name extends OperationName>(
  location: DatabaseLocation,
  name: Name,
  ...args: Parameters<Operations[Name]>
): ReturnType<Operations[Name]> {
  const call = { name, args };
  const result = location.databaseUrl ? runHere(location, call) : runOnEmbedded(location.dataDir, call);
  return result as ReturnType<Operations[Name]>;
}
