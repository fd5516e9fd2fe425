/** A contact's address or an event's location, still as text. */
export interface DeviceEntry {
  id: string;
  name: string;
  text: string;
  /** When an event starts. */
  startMs?: number;
}

/** "denied" can be undone in the system's settings; "needsPhone" is a browser without such a list. */
export type DeviceList = DeviceEntry[] | "denied" | "needsPhone";
