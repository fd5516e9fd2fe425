import type { ReactElement } from "react";
import { DeviceListScreen } from "@/components/import/device-list-screen";
import { listEventLocations } from "@/platform/calendar/calendar";

export default function CalendarScreen(): ReactElement {
  return <DeviceListScreen source="calendar" read={listEventLocations} />;
}
