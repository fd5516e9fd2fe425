import { z } from "zod";
import { createBackendClient } from "@/lib/http/backend-client";
import { backendUrl } from "@/platform/backend-url";
import { noteRefusedToken, sessionToken } from "@/store/online/session-store";

export const backend = createBackendClient({
  baseUrl: backendUrl,
  token: sessionToken,
  onRefused: noteRefusedToken,
});

/** Every answer is checked, because a Wi-Fi login page also answers 200. */
export async function getList<Item extends z.ZodType>(
  item: Item,
  ...request: Parameters<typeof backend.get>
): Promise<z.output<Item>[]> {
  return z.array(item).parse((await backend.get(...request)).data);
}
