import { randomBytes, timingSafeEqual } from "node:crypto";
import { writeFile } from "node:fs/promises";
import Fastify from "fastify";
import { DOOR_FORMAT, type DoorAnswer, type DoorFile, doorFileIn, forgetOperatorDoor } from "./ask-server";
import type { OperationCall } from "./operations";

const BODY_LIMIT_BYTES = 256 * 1024 * 1024;

/** The server's side of ask-server.ts. Returns the function that closes it. */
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
  door.post<{ Body: OperationCall }>("/", ({ body }): Promise<DoorAnswer> => {
    return perform(body).then(
      (result) => ({ result }),
      ({ message }: Error) => ({ failure: { message } }),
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
