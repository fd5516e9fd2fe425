import { randomBytes } from "node:crypto";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { PASSWORD_MAX_CHARS, PASSWORD_MIN_CHARS } from "@/types/api";
import type { Database } from "../database/database";
import { logins, sessions, users, verifications } from "../database/schema";

const DAY_S = 24 * 60 * 60;
export const SESSION_LIFE_S = 30 * DAY_S;
export const SESSION_RENEWAL_S = DAY_S;

/** Password hashing and sessions. It is called directly, so none of its own endpoints is exposed. */
export function createAuth(database: Database) {
  return betterAuth({
    database: drizzleAdapter(database, {
      provider: "pg",
      schema: { user: users, session: sessions, account: logins, verification: verifications },
      transaction: true,
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_MIN_CHARS,
      maxPasswordLength: PASSWORD_MAX_CHARS,
    },
    session: { expiresIn: SESSION_LIFE_S, updateAge: SESSION_RENEWAL_S },
    user: { deleteUser: { enabled: true } },
    plugins: [bearer()],
    // Both serve only cookies and links, which never leave this process: tokens are checked in the database.
    secret: randomBytes(32).toString("hex"),
    baseURL: "http://localhost",
    logger: { disabled: true },
    telemetry: { enabled: false },
  });
}
