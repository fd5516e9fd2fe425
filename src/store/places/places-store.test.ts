import { beforeEach, expect, it, vi } from "vitest";

const disk = vi.hoisted(() => new Map());
vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, text) => void disk.set(key, text),
    removeItem: async (key) => void disk.delete(key),
  },
}));

const place = (number) => ({
  id: `id${number}`,
  name: `Lugar ${number}`,
  address: "",
  lat: -25 - number / 100,
  lon: -49,
  source: "pin",
  createdAt: "2027-01-01T00:00:00Z",
});

async function launch() {
  await new Promise((resolve) => setTimeout(resolve));
  vi.resetModules();
  const places = await import("./places-store");
  await places.loadPlaces();
  return { ...places, state: places.usePlacesStore.getState };
}

beforeEach(() => disk.clear());

it("keeps Home, Work and favourites in order, renamed and deleted, across a restart", async () => {
  const app = await launch();
  app.savePlace(place(1), "favorite", "");
  app.savePlace(place(2), "work", "");
  app.savePlace(place(3), "home", "");
  app.savePlace(place(4), "favorite", "");
  app.renameSavedPlace(app.state().saved[2].id, " Escola ");
  app.deleteSavedPlace(app.state().saved[3].id);
  const { saved } = (await launch()).state();
  expect(saved.map(({ kind, label, place }) => [kind, label, place.name])).toEqual([
    ["home", "", "Lugar 3"],
    ["work", "", "Lugar 2"],
    ["favorite", "Escola", "Lugar 1"],
  ]);
});

it("keeps the old Home as a favourite, and saves a place once", async () => {
  const app = await launch();
  app.savePlace(place(1), "home", "");
  app.savePlace(place(2), "favorite", "");
  app.savePlace({ ...place(2), id: "opened again" }, "home", "");
  expect(app.state().saved.map(({ kind, place }) => `${kind} ${place.name}`)).toEqual([
    "home Lugar 2",
    "favorite Lugar 1",
  ]);
});

it("keeps the 50 latest destinations, each once, and never trims a saved place", async () => {
  const app = await launch();
  app.savePlace(place(0), "home", "");
  for (const number of [...Array(60).keys(), 30]) app.recordRecent(place(number));
  const { recents, saved } = (await launch()).state();
  expect(new Set(recents.map((recent) => recent.place.name)).size).toBe(50);
  expect(recents.slice(0, 2).map((recent) => recent.place.name)).toEqual(["Lugar 30", "Lugar 59"]);
  expect(saved).toHaveLength(1);
});

it("sets damaged saved places aside, and still has the recents", async () => {
  (await launch()).recordRecent(place(1));
  disk.set("turnbyturn.saved-places", '{"version":1,"data":{"saved":[{"id":');
  (await launch()).savePlace(place(2), "work", "");
  expect((await launch()).state()).toMatchObject({
    saved: [{ kind: "work" }],
    recents: [{ place: place(1) }],
  });
  expect([...disk.values()]).toContain('{"version":1,"data":{"saved":[{"id":');
});
