import { randomBytes, timingSafeEqual } from "node:crypto";
import { rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import Fastify from "fastify";
import type { OperationCall } from "./operations";

// Only one process may open the embedded database. While the server has it, the operator's command
// hands its work over, at a loopback port whose address and key only the data folder's owner can read.

const DOOR_FORMAT = 1;
const BODY_LIMIT_BYTES = 256 * 1024 * 1024;

interface DoorFile {
  format: number;
  url: string;
  key: string;
}

interface Answer {
  result?: unknown;
  failure?: Pick<NodeJS.ErrnoException, "message" | "errno" | "path">;
}

const doorFileIn = (dataDir: string) => path.join(dataDir, "operator.json");

/** For whoever takes the folder's lock: a killed server leaves its file behind. */
export function forgetOperatorDoor(dataDir: string): void {
  rmSync(doorFileIn(dataDir), { force: true });
}

/** Returns the function that closes it. */
export async function openOperatorDoor(
  dataDir: string,
  perform: (call: OperationCall) => Promise<unknown>,
): Promise<() => Promise<void>> {
  const key = randomBytes(32).toString("hex");
  const door = Fastify({ bodyLimit: BODY_LIMIT_BYTES });
  door.addHook("onRequest", async ({ headers }, reply) => {
    const given = Buffer.from(headers.authorization ?? "");
    if (given.length !== key.length || !timingSafeEqual(given, Buffer.from(key)))
      return reply.code(403).send();
  });
  door.post<{ Body: OperationCall }>("/", ({ body }): Promise<Answer> => {
    return perform(body).then(
      (result) => ({ result }),
      ({ message, errno, path }: NodeJS.ErrnoException) => ({ failure: { message, errno, path } }),
    );
  });
  const url = await door.listen({ port: 0, host: "127.0.0.1" });
  const contents: DoorFile = { format: DOOR_FORMAT, url, key };
  await writeFile(doorFileIn(dataDir), JSON.stringify(contents), { mode: 0o600 });
  return () => {
    forgetOperatorDoor(dataDir);
    return door.close();
  };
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
  const { result, failure } = (await response.json()) as Answer;
  if (failure) throw Object.assign(new Error(), failure);
  return { result };
}
