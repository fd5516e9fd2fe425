import type { DeviceList } from "@/types/device-entry";

export async function listEventLocations(): Promise<DeviceList> {
  return "needsPhone";
}
