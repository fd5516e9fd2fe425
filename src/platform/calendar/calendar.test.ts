import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { listEventLocations } from "./calendar";

const phone = vi.hoisted(() => ({ Platform: { OS: "" }, isAllowed: true, extraEvents: [] }));
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

vi.mock("react-native", () => ({
  Platform: phone.Platform,
  PermissionsAndroid: {
    request: async (name) => (phone.isAllowed && name.endsWith("READ_CALENDAR") ? "granted" : "denied"),
  },
}));
vi.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  // On Android this includes WRITE_CALENDAR, which the manifest lacks.
  requestCalendarPermissions: async () => ({ granted: phone.isAllowed && phone.Platform.OS === "ios" }),
  async getCalendars(type) {
    if (!type) throw new Error("missing reminders permission");
    return [{ id: "work" }];
  },
  listEvents: async (_calendars, start, end) =>
    [
      { id: "a", title: "Dentista", location: " Av. Batel, 1 ", startDate: inDays(9) },
      { id: "a", title: "Dentista", location: "Av. Batel, 1", startDate: inDays(2) },
      { id: "b", title: "Ligação", location: null, startDate: inDays(1) },
      { id: "c", title: "Ontem", location: "Rua Um", startDate: inDays(-2) },
      { id: "d", title: "Férias", location: "Rua Dois", startDate: inDays(40) },
      ...phone.extraEvents,
    ].filter(({ startDate }) => new Date(startDate) >= start && new Date(startDate) < end),
}));

beforeEach(() => void Object.assign(phone, { isAllowed: true, extraEvents: [] }));

it.each(["android", "ios"])("lists the coming events that have a location on %s", async (system) => {
  phone.Platform.OS = system;
  const events = await listEventLocations();
  expect(events.map(({ name, text }) => `${name}: ${text}`)).toEqual([
    "Dentista: Av. Batel, 1",
    "Dentista: Av. Batel, 1",
  ]);
  expect(events[0].startMs).toBeLessThan(events[1].startMs);
  expect(events[0].id).not.toBe(events[1].id);
  phone.isAllowed = false;
  expect(await listEventLocations()).toBe("denied");
});

it("keeps an all-day event on its own day on Android", async () => {
  vi.stubEnv("TZ", "America/Sao_Paulo");
  onTestFinished(() => void vi.unstubAllEnvs());
  phone.Platform.OS = "android";
  const day = inDays(20).slice(0, 10);
  phone.extraEvents = [{ id: "e", location: "Rua Três", startDate: `${day}T00:00:00.000Z`, allDay: true }];
  expect((await listEventLocations()).at(-1).startMs).toBe(Date.parse(`${day}T00:00:00-03:00`));
});
