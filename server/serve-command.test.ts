import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { temporaryFolder } from "../mapmaker/testing";
import { apiClient, newDriver, standInReceipt } from "./testing/api-client";
import { spawnServer, turnbyturn } from "./testing/serve-process";
import { compileTown, fileWith } from "./testing/test-server";

const report = { type: "name", lat: -25.43, lon: -49.27, note: "a\u001b[2Jb\nc" };

async function serve(args, databaseUrl?) {
  const server = await spawnServer(args, databaseUrl);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

it("keeps every acknowledged report through a kill, and takes commands whether running or not", async () => {
  const data = ["--data", temporaryFolder()];
  const args = ["--map", (await compileTown()).file, ...data];
  const first = await serve(args);
  const driver = await newDriver(first.url);
  const { id } = (await driver.post("/reports", report)).body;
  expect(await turnbyturn(["reports", "list", ...data])).toMatch(
    /^\w{8} .* name +-25.43000,-49.27000 +a \[2Jb c\n$/,
  );
  await expect(turnbyturn(["reports", "accept", id, ...data])).rejects.toThrow(
    /^turnbyturn: .* needs --name.*\n$/,
  );
  await expect(turnbyturn(["serve", "--port", "0", ...args])).rejects.toThrow(
    "another server or command is using",
  );

  const acknowledged = [id];
  const sending = Array.from({ length: 8 }, async () => {
    for (;;) {
      acknowledged.push((await driver.post("/reports", report)).body.id);
      if (acknowledged.length === 50) await first.stop("SIGKILL");
    }
  });
  await Promise.allSettled(sending);
  // As a killed server of an earlier version leaves it.
  writeFileSync(join(data[1], "operator.json"), JSON.stringify({ format: 1, url: first.url, key: "old" }));
  expect(await turnbyturn(["reports", "accept", id, "--name", "Rua Certa", ...data])).toContain("Rua Certa");

  const second = await serve([...args, "--trust-proxy", "127.0.0.1"]);
  const sameDriver = apiClient(second.url, driver.token);
  expect((await sameDriver.get("/reports")).body.map((kept) => kept.id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  expect((await sameDriver.get("/maps/BR/changes")).body).toMatchObject([{ attrs: { name: "Rua Certa" } }]);
  expect(
    (await sameDriver.post("/subscriptions/verify", { receipt: standInReceipt("traffic") })).status,
  ).toBe(403);
  expect(await second.stop()).toBe(0);
});

it.each([
  ["--port", "80.5"],
  ["--trust-proxy", "localhost"],
  ["--trust-proxy", "127.0.0.1,10.0.0.0/33"],
])("names the option at fault in %s %s", (option, value) =>
  expect(turnbyturn(["serve", "--map", "any.mbtiles", option, value])).rejects.toThrow(`option '${option} `),
);

const databaseUrl = process.env.TEST_SHARED_DATABASE_URL;

it.runIf(databaseUrl)(
  "shares one PostgreSQL between instances (needs TEST_SHARED_DATABASE_URL)",
  async () => {
    const { file } = await compileTown();
    const [one, two] = await Promise.all(
      [1, 2, 3].map(() => serve(["--map", file, "--data", temporaryFolder()], databaseUrl)),
    );
    const atOne = await newDriver(one.url, "speedCameras");
    const atTwo = apiClient(two.url, atOne.token);
    const cameraCount = async () => (await atTwo.get("/speed-cameras?bbox=-50,-26,-49,-25")).body.length;

    const { id } = (await atOne.post("/reports", report)).body;
    expect([(await atTwo.get("/maps/BR/changes")).body, await cameraCount()]).toEqual([[], 1]);
    await turnbyturn(["reports", "accept", id, "--name", "Rua Certa"], databaseUrl);
    await turnbyturn(["import", "cameras", fileWith("lat,lon\n-25.5,-49.5\n")], databaseUrl);
    await expect.poll(cameraCount, { timeout: 10_000 }).toBe(2);
    expect((await atTwo.get("/maps/BR/changes")).body).toHaveLength(1);

    await atOne.post("/auth/sign-out");
    expect((await atTwo.get("/reports")).status).toBe(401);
  },
);
