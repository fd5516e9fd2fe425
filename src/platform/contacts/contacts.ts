import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import type { DeviceList } from "@/types/device-entry";
import { addressLine } from "./postal-address";

/** One entry for each address. Search passes `mayAsk: false`, so that typing never raises a permission prompt. */
export async function listContactAddresses({ mayAsk }: { mayAsk: boolean }): Promise<DeviceList> {
  const { granted } = await (mayAsk ? requestPermissionsAsync() : getPermissionsAsync());
  if (!granted) return "denied";
  const contacts = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.ADDRESSES,
  ]);
  return contacts
    .flatMap(({ id, fullName, company, addresses }) =>
      (addresses ?? []).map(({ street, city, region, postcode }, index) => ({
        id: `${id}/${index}`,
        name: fullName || company || "",
        text: addressLine(street, city, region, postcode),
      })),
    )
    .filter(({ text }) => text !== "")
    .sort((a, b) => a.name.localeCompare(b.name));
}
