import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { apiClient, newDriver } from "./api-client";

const closure = {
  type: "roadClosed",
  lat: -25.43,
  lon: -49.27,
  note: "'); DROP TABLE reports; -- <b>ção 🚧",
};

export function reportCases(context) {
  const operate = (...call) => context.server.operate(...call);

  describe("reports", () => {
    it("stores a report sent twice once, and shows it only to its author", async () => {
      const [author, other] = await Promise.all([1, 2].map(() => newDriver(context.server.url)));
      const report = { ...closure, id: randomUUID(), createdAt: "2026-01-02T03:04:05.000Z" };
      const answers = await Promise.all([1, 2].map(() => author.post("/reports", report)));
      for (const { body } of answers) expect(body).toEqual({ id: report.id, status: "sent" });
      expect((await other.post("/reports", report)).status).toBe(409);

      const lists = await Promise.all(
        [author, other].map(async (driver) => (await driver.get("/reports")).body),
      );
      expect(lists).toEqual([[{ ...report, status: "sent" }], []]);
      expect((await apiClient(context.server.url).post("/reports", closure)).status).toBe(401);
    });

    it("refuses bad input with the field at fault", async () => {
      const driver = await newDriver(context.server.url);
      const faults = [
        { type: "pothole" },
        { lat: 91 },
        { lon: "-49" },
        { note: "x".repeat(201) },
        { note: "a\0b" },
        { id: "7" },
      ];
      for (const fault of faults) {
        const { status, body } = await driver.post("/reports", { ...closure, ...fault });
        expect([status, body.error.message.split(":")[0]]).toEqual([400, Object.keys(fault)[0]]);
      }
      expect((await driver.post("/reports", "{")).status).toBe(400);
      expect((await driver.post("/reports", { ...closure, padding: "x".repeat(20_000) })).status).toBe(413);
      expect((await driver.get("/reports")).body).toEqual([]);
    });

    it("throttles with 503, which keeps a report queued", async () => {
      const driver = await newDriver(context.server.url);
      const answers = await Promise.all(Array.from({ length: 101 }, () => driver.post("/reports", closure)));
      expect(answers.map(({ status }) => status).sort()).toEqual([...Array(100).fill(200), 503]);
    });
  });

  describe("daily changes", () => {
    it("publishes only what the operator accepts, in order, with nothing of its author", async () => {
      const [author, reader] = await Promise.all([1, 2].map(() => newDriver(context.server.url)));
      const [closed, misnamed, wrong] = await Promise.all(
        ["roadClosed", "name", "speedLimit"].map(
          async (type) => (await author.post("/reports", { ...closure, type })).body.id,
        ),
      );
      const changesSince = async (since) => (await reader.get(`/maps/BR/changes?since=${since}`)).body;
      expect(await changesSince("2000-01-01")).toEqual([]);

      await expect(operate("acceptReport", misnamed, { attrs: {} })).rejects.toThrow("needs --name");
      const renaming = await operate("acceptReport", misnamed.slice(0, 8), { attrs: { name: "Rua Certa" } });
      const closing = await operate("acceptReport", closed, { attrs: {} });
      await operate("rejectReport", wrong);
      await expect(operate("acceptReport", wrong, { attrs: { limitKmh: 40 } })).rejects.toThrow(
        "already rejected",
      );
      const reopening = await operate("reopenRoad", closing.id);

      expect(renaming).toEqual({
        id: expect.not.stringContaining(misnamed),
        publishedDate: new Date().toISOString().slice(0, 10),
        type: "name",
        geometry: { type: "Point", coordinates: [-49.27, -25.43] },
        attrs: { name: "Rua Certa" },
      });
      expect(reopening).toMatchObject({ geometry: closing.geometry, attrs: { reopened: true } });
      expect(await changesSince(renaming.publishedDate)).toEqual([renaming, closing, reopening]);
      expect(await changesSince("2999-01-01")).toEqual([]);
      const own = ["z", "a", "m"].map((id) => ({ ...closing, id }));
      expect(await operate("publishChanges", [renaming, ...own, own[0]])).toEqual(own);
      expect((await changesSince(renaming.publishedDate)).slice(3)).toEqual(own);

      const statuses = Object.fromEntries(
        (await author.get("/reports")).body.map(({ id, status }) => [id, status]),
      );
      expect(statuses).toEqual({ [closed]: "accepted", [misnamed]: "accepted", [wrong]: "rejected" });
      expect((await reader.get("/maps/BR/changes?since=2027-02-30")).status).toBe(400);
      expect((await apiClient(context.server.url).get("/maps/BR/changes")).status).toBe(401);
    });
  });
}
