import { accountsService, type EntryKind } from "@/services/accounts.service";
import type { Credentials } from "@/types/api";
import { forgetReports } from "./reports-store";
import { beginSession, endSession, sessionToken, useSessionStore } from "./session-store";

export async function enterAccount(kind: EntryKind, credentials: Credentials): Promise<void> {
  await beginSession(await accountsService.enter(kind, credentials));
}

/** Works offline. Queued reports stay, hidden, until their author signs in again. */
export async function signOut(): Promise<void> {
  const { account } = useSessionStore.getState();
  const token = await sessionToken().catch(() => null);
  if (token) accountsService.signOut(token).catch(() => {});
  forgetReports(({ userId, status }) => userId === account?.id && status !== "queued");
  await endSession();
}

export async function deleteAccount(password: string): Promise<void> {
  const { account } = useSessionStore.getState();
  await accountsService.delete(password);
  forgetReports(({ userId }) => userId === account?.id);
  await endSession();
}
