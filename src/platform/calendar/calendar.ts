import { EntityTypes, getCalendars, listEvents, requestCalendarPermissions } from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";
import type { DeviceList } from "@/types/device-entry";

const DAYS_AHEAD = 30;

/** On Android the library's own request includes writing, which this app does not declare. */
async function mayReadCalendar(): Promise<boolean> {
  if (Platform.OS !== "android") return (await requestCalendarPermissions()).granted;
  return (await PermissionsAndroid.request("android.permission.READ_CALENDAR")) === "granted";
}

/** Android starts an all-day event at midnight UTC, which in Brazil is the evening before. */
function localStartMs(start: Date, isAllDay: boolean): number {
  if (!isAllDay || Platform.OS !== "android") return start.getTime();
  return new Date(start.getUTCFullYear(), start.getUTCMonth(), start.getUTCDate()).getTime();
}

/** The events with a location, from the start of today, soonest first. */
export async function listEventLocations(): Promise<DeviceList> {
  if (!(await mayReadCalendar())) return "denied";
  // With no type, iOS also wants access to reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  if (calendars.length === 0) return [];
  const now = new Date();
  const dayStart = (days: number): Date => new Date(now.getFullYear(), now.getMonth(), now.getDate() + days);
  const events = await listEvents(calendars, dayStart(0), dayStart(DAYS_AHEAD + 1));
  return events
    .map(({ id, title, location, startDate, allDay }) => {
      const startMs = localStartMs(new Date(startDate), allDay);
      // The occurrences of a repeating event share its id.
      return { id: `${id}/${startMs}`, name: title ?? "", text: location?.trim() ?? "", startMs };
    })
    .filter(({ text }) => text !== "")
    .sort((a, b) => a.startMs - b.startMs);
}
