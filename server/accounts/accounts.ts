import { isAPIError } from "better-auth/api";
import { eq } from "drizzle-orm";
import type { Credentials, SessionResponse } from "@/types/api";
import type { Database } from "../database/database";
import { users } from "../database/schema";
import { ApiError } from "../http/api-error";
import { createAuth, SESSION_LIFE_S, SESSION_RENEWAL_S } from "./auth";
import { type Caller, createCallerFinder } from "./callers";

const headersOf = ({ token }: Caller) => new Headers({ authorization: `Bearer ${token}` });

/** A wrong password is 403, because 401 tells the app that its token is no good. */
function refuseCredentials(error: unknown): never {
  const isRefusal = isAPIError(error) && error.statusCode < 500;
  throw isRefusal ? new ApiError(403, "wrongCredentials", "wrong e-mail or password") : error;
}

function toSession({
  token,
  user,
}: {
  token: string | null;
  user: SessionResponse["user"];
}): SessionResponse {
  if (!token) throw new Error("the sign-in gave no session");
  return { token, user: { id: user.id, email: user.email } };
}

export function createAccounts(database: Database) {
  const { api } = createAuth(database);
  const findCaller = createCallerFinder(database);

  return {
    async signUp(credentials: Credentials): Promise<SessionResponse> {
      try {
        return toSession(await api.signUpEmail({ body: { ...credentials, name: "" } }));
      } catch (error) {
        // Asked afterwards, so that two sign-ups racing for one address get the same answer.
        const isTaken = (await database.$count(users, eq(users.email, credentials.email))) > 0;
        throw isTaken ? new ApiError(409, "emailTaken", "this e-mail already has an account") : error;
      }
    },

    signIn: (body: Credentials) => api.signInEmail({ body }).then(toSession, refuseCredentials),

    async signOut(caller: Caller): Promise<void> {
      await api.signOut({ headers: headersOf(caller) });
    },

    async delete(caller: Caller, password: string): Promise<void> {
      await api.deleteUser({ headers: headersOf(caller), body: { password } }).catch(refuseCredentials);
    },

    /** Use renews a session, so only one that lies idle for its whole life expires. */
    async identify(authorization: string | undefined): Promise<Caller> {
      const token = /^Bearer (\w{1,100})$/i.exec(authorization ?? "")?.[1];
      const caller = token && (await findCaller(token));
      const leftS = caller ? (Date.parse(caller.sessionEnd) - Date.now()) / 1000 : 0;
      if (!caller || !(leftS > 0)) throw new ApiError(401, "signInRequired", "sign in first");
      if (leftS < SESSION_LIFE_S - SESSION_RENEWAL_S) await api.getSession({ headers: headersOf(caller) });
      return caller;
    },
  };
}
