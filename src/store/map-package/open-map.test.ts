import { expect, it, vi } from "vitest";
import { launch, launchWithUpdate, storedFolders, town } from "./testing/phone-app";

const [a, c] = [town.at("a"), town.at("c")];
const renaming = {
  changes: [
    {
      id: "c1",
      publishedDate: "2027-01-05",
      type: "name",
      geometry: { type: "LineString", coordinates: [a, c].map(({ lat, lon }) => [lon, lat]) },
      attrs: { name: "Rua Nova" },
    },
  ],
  incidents: [],
};

async function streetOnRoute(app) {
  const wording = { language: "en", units: "km", streetNamesOn: true };
  const { route } = await app.currentEngine().route({ from: a, to: c, departAtMs: 0, wording });
  return route.maneuvers[0].streetName;
}

it("keeps the old map open until the last trip lets go", async () => {
  const app = await launchWithUpdate();
  const endTrip = app.holdMap();
  const update = app.downloadMap();
  await vi.waitFor(() => expect(app.state().isWaitingForTrip).toBe(true), 10_000);
  endTrip();
  const endNextTrip = app.holdMap();
  expect(await streetOnRoute(app)).toBe("Rua das Flores");
  expect([app.state().info.version, storedFolders().length]).toEqual(["v1", 2]);
  endNextTrip();
  await update;
  expect([app.state().info.version, storedFolders().length]).toEqual(["v2", 1]);
});

it("lays changes that were set before there was a map", async () => {
  const app = await launch();
  await app.setMapOverlays(renaming);
  await app.downloadMap();
  expect(await streetOnRoute(app)).toBe("Rua Nova");
});

it("carries changes over to an updated map", async () => {
  const app = await launchWithUpdate();
  await app.setMapOverlays(renaming);
  await app.downloadMap();
  expect([app.state().info.version, await streetOnRoute(app)]).toEqual(["v2", "Rua Nova"]);
});
