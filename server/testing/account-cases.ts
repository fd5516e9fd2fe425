import { describe, expect, it, vi } from "vitest";
import { apiClient, newDriver, PASSWORD, standInReceipt } from "./api-client";

const DAY_MS = 86_400_000;

async function atTime(timeMs, run) {
  vi.setSystemTime(timeMs);
  try {
    return await run();
  } finally {
    vi.useRealTimers();
  }
}

export function accountCases(context) {
  const anyone = () => apiClient(context.server.url);

  describe("accounts", () => {
    it("signs in however the address is typed, and signs one session out", async () => {
      const first = await newDriver(context.server.url);
      const typed = { email: ` ${first.credentials.email.toUpperCase()} `, password: PASSWORD };
      const { body } = await anyone().post("/auth/sign-in", typed);
      expect(body.user).toEqual({ id: first.id, email: first.credentials.email });
      expect((await anyone().post("/auth/sign-up", typed)).body.error.code).toBe("emailTaken");

      expect((await first.post("/auth/sign-out")).status).toBe(204);
      expect((await first.get("/reports")).status).toBe(401);
      expect((await apiClient(context.server.url, body.token).get("/reports")).status).toBe(200);
    });

    it("gives an address to one of two sign-ups that race for it", async () => {
      const credentials = { email: "race@example.com", password: PASSWORD };
      const answers = await Promise.all([1, 2].map(() => anyone().post("/auth/sign-up", credentials)));
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    });

    it("answers a wrong password and an unknown address alike, then slows guessing down", async () => {
      const { credentials } = await newDriver(context.server.url);
      const guess = (email) => anyone().post("/auth/sign-in", { email, password: "not the password" });
      const unknown = await guess("nobody@example.com");
      const guesses = await Promise.all(Array.from({ length: 11 }, () => guess(credentials.email)));
      expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(403), 429]);
      expect(guesses.find(({ status }) => status === 403).body).toEqual(unknown.body);
      expect(Number(guesses.find(({ status }) => status === 429).headers.get("retry-after"))).toBeGreaterThan(
        0,
      );
    });

    it("ends a session after 30 idle days, and renews one in use", async () => {
      const [idle, busy] = await Promise.all([1, 2].map(() => newDriver(context.server.url)));
      const nowMs = Date.now();
      expect((await atTime(nowMs + 20 * DAY_MS, () => busy.get("/reports"))).status).toBe(200);
      expect((await atTime(nowMs + 31 * DAY_MS, () => busy.get("/reports"))).status).toBe(200);
      expect((await atTime(nowMs + 31 * DAY_MS, () => idle.get("/reports"))).status).toBe(401);
    });

    it("deletes an account with its reports, and frees its receipt", async () => {
      const driver = await newDriver(context.server.url);
      const receipt = standInReceipt("traffic");
      const bought = await driver.post("/subscriptions/verify", { receipt });
      const report = await driver.post("/reports", { type: "newRoad", lat: -25, lon: -49 });
      expect((await driver.post("/auth/delete-account", { password: "not the password" })).status).toBe(403);
      expect((await driver.post("/auth/delete-account", { password: PASSWORD })).status).toBe(204);

      expect((await driver.get("/reports")).status).toBe(401);
      expect((await anyone().post("/auth/sign-in", driver.credentials)).status).toBe(403);
      expect((await context.server.operate("listReports", "all")).map(({ id }) => id)).not.toContain(
        report.body.id,
      );
      const successor = await newDriver(context.server.url);
      expect((await successor.post("/subscriptions/verify", { receipt })).body).toEqual(bought.body);
    });

    it("logs no token, password, address or position", async () => {
      const driver = await newDriver(context.server.url, "speedCameras");
      await driver.get("/speed-cameras?bbox=-49.123,-26,-49,-25");
      await anyone().post("/auth/sign-in", `{"password": "${PASSWORD}", oops`);
      const log = context.server.log.join("");
      expect(log).toContain('"route":"/speed-cameras"');
      for (const secret of [driver.token, PASSWORD, driver.credentials.email, "49.123"])
        expect(log).not.toContain(secret);
    });
  });

  describe("subscriptions", () => {
    const verify = (driver, receipt, headers?) => driver.post("/subscriptions/verify", { receipt }, headers);
    const paidStatuses = (client) =>
      Promise.all(
        ["/traffic", "/speed-cameras?bbox=-50,-26,-49,-25"].map(
          async (path) => (await client.get(path)).status,
        ),
      );

    it("opens only what is paid for, and only until it ends", async () => {
      expect(await paidStatuses(anyone())).toEqual([401, 401]);
      const driver = await newDriver(context.server.url);
      expect(await paidStatuses(driver)).toEqual([403, 403]);
      const { body } = await verify(
        driver,
        standInReceipt("speedCameras", new Date(Date.now() - 20 * DAY_MS)),
      );
      expect(await paidStatuses(driver)).toEqual([403, 200]);
      await atTime(Date.parse(body.expiresAt), async () => {
        expect(await paidStatuses(driver)).toEqual([403, 403]);
        expect((await driver.get("/subscriptions")).body).toEqual([
          { product: "traffic", state: "none", expiresAt: null },
          { ...body, state: "expired" },
        ]);
      });
    });

    it("binds a receipt to one account, and neither a replay nor a future date extends it", async () => {
      const [owner, other] = await Promise.all([1, 2].map(() => newDriver(context.server.url)));
      const receipt = standInReceipt("traffic", new Date("2024-01-31T15:00:00Z"));
      const expired = { product: "traffic", state: "expired", expiresAt: "2024-02-29T15:00:00.000Z" };
      expect((await verify(owner, receipt)).body).toEqual(expired);
      expect((await verify(owner, { ...receipt, purchasedAt: new Date().toISOString() })).body).toEqual(
        expired,
      );
      expect((await verify(other, receipt)).body.error.code).toBe("receiptInUse");

      const { body } = await verify(owner, standInReceipt("traffic", new Date("2099-01-01T00:00:00Z")));
      expect(Date.parse(body.expiresAt)).toBeLessThanOrEqual(Date.now() + 31 * DAY_MS);
      expect((await verify(owner, receipt)).body).toEqual(body);
    });

    it("refuses other stores' receipts, and stand-ins that come through a proxy", async () => {
      const driver = await newDriver(context.server.url);
      const receipt = standInReceipt("traffic");
      expect((await verify(driver, { ...receipt, store: "appStore" })).body.error.code).toBe(
        "receiptRefused",
      );
      expect((await verify(driver, receipt, { "x-forwarded-for": "203.0.113.9" })).body.error.code).toBe(
        "receiptRefused",
      );
    });
  });
}
