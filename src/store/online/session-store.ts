import { z } from "zod";
import { create } from "zustand";
import { secrets } from "@/platform/secrets";
import { persistStore } from "@/store/persistence";
import { type Account, accountSchema, type SessionResponse } from "@/types/api";

const TOKEN_KEY = "turnbyturn.token";

interface SessionState {
  /** Outlives a refused token, so that a drive keeps its subscriptions and can still queue reports. */
  account?: Account;
  isRefused: boolean;
  /** The token was refused, and the driver has not yet been shown the sign-in screen. */
  isSignInDue: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ isRefused: false, isSignInDue: false }));

let knownToken: string | null | undefined;

export function loadSession(): Promise<void> {
  return persistStore(useSessionStore, {
    key: "session",
    version: 1,
    schema: z.object({ account: accountSchema.optional(), isRefused: z.boolean(), isSignInDue: z.boolean() }),
    pick: (state) => state,
  });
}

/** The account's id while the backend can be called in its name. */
export function signedInUserId({ account, isRefused } = useSessionStore.getState()): string | undefined {
  return isRefused ? undefined : account?.id;
}

/** A keychain that cannot be read fails the request, and is asked again for the next: it is no sign-out. */
export async function sessionToken(): Promise<string | null> {
  if (!signedInUserId()) return null;
  if (knownToken !== undefined) return knownToken;
  const stored = await secrets.read(TOKEN_KEY);
  return (knownToken ??= stored);
}

export async function beginSession({ token, user }: SessionResponse): Promise<void> {
  await secrets.write(TOKEN_KEY, token);
  knownToken = token;
  useSessionStore.setState({ account: user, isRefused: false, isSignInDue: false });
}

export async function endSession(): Promise<void> {
  knownToken = null;
  useSessionStore.setState({ account: undefined, isRefused: false, isSignInDue: false });
  await secrets.remove(TOKEN_KEY);
}

/** A late answer about an earlier token must not end the session that followed it. */
export function noteRefusedToken(token: string | null): void {
  if (signedInUserId() && token === knownToken)
    useSessionStore.setState({ isRefused: true, isSignInDue: true });
}
