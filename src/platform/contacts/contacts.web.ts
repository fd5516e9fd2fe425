import type { DeviceList } from "@/types/device-entry";
import { addressLine } from "./postal-address";

/** The Contact Picker API, which Chrome has on Android. */
interface ContactPicker {
  select(properties: string[]): Promise<
    {
      name?: string[];
      address?: { addressLine?: string[]; city?: string; region?: string; postalCode?: string }[];
    }[]
  >;
}

/** A browser cannot list contacts; at best it lets the user pick one. */
export async function listContactAddresses({ mayAsk }: { mayAsk: boolean }): Promise<DeviceList> {
  const picker = (navigator as { contacts?: ContactPicker }).contacts;
  if (!picker || !mayAsk) return "needsPhone";
  const picked = await picker.select(["name", "address"]);
  return picked.flatMap(({ name, address = [] }) =>
    address.map(({ addressLine: lines = [], city, region, postalCode }, index) => ({
      id: String(index),
      name: name?.[0] ?? "",
      text: addressLine(...lines, city, region, postalCode),
    })),
  );
}
