import { EntityTypes, getCalendars, listEvents, requestCalendarPermissions } from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";
import type { DeviceList } from "@/types/device-entry";

const DAYS_AHEAD = 30;

/** On Android the library's own request includes writing, which this app does not declare. */
async function mayReadCalendar(): Promise<boolean> {
  if (Platform.OS !== "android") return (await requestCalendarPermissions()).granted;
  return (await PermissionsAndroid.request("android.permission.READ_CALENDAR")) === "granted";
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
    .map(({ id, title, location, startDate }) => {
      const startMs = new Date(startDate).getTime();
      // The occurrences of a repeating event share its id.
      return { id: `${id}/${startMs}`, name: title ?? "", text: location?.trim() ?? "", startMs };
    })
    .filter(({ text }) => text !== "")
    .sort((a, b) => a.startMs - b.startMs);
}
