import { beforeEach, expect, it, vi } from "vitest";
import { listEventLocations } from "./calendar";

const phone = vi.hoisted(() => ({ Platform: { OS: "" }, isAllowed: true }));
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
    ].filter(({ startDate }) => new Date(startDate) >= start && new Date(startDate) < end),
}));

beforeEach(() => void (phone.isAllowed = true));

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
