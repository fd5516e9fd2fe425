import type { ReactElement } from "react";
import { DeviceListScreen } from "@/components/import/device-list-screen";
import { listContactAddresses } from "@/platform/contacts/contacts";

export default function ContactsScreen(): ReactElement {
  return <DeviceListScreen source="contact" read={() => listContactAddresses({ mayAsk: true })} />;
}
