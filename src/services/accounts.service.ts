import { type Credentials, type SessionResponse, sessionSchema } from "@/types/api";
import { backend } from "./backend";

export type EntryKind = "sign-in" | "sign-up";

export const accountsService = {
  async enter(kind: EntryKind, credentials: Credentials): Promise<SessionResponse> {
    return sessionSchema.parse(
      (await backend.post(`/auth/${kind}`, credentials, { isAnonymous: true })).data,
    );
  },

  /** Takes the token, because the device has forgotten it by then. */
  async signOut(token: string): Promise<void> {
    await backend.post(
      "/auth/sign-out",
      {},
      { isAnonymous: true, headers: { Authorization: `Bearer ${token}` } },
    );
  },

  async delete(password: string): Promise<void> {
    await backend.post("/auth/delete-account", { password }, { validateStatus: (status) => status === 204 });
  },
};
