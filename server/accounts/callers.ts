import { sql } from "drizzle-orm";
import type { Product } from "@/types/api";
import { batched } from "../database/batched";
import type { Database } from "../database/database";
import { queryRows, textArray } from "../database/json-sql";

/** Who sent a request, and what they have paid for. Times are ISO. */
export interface Caller {
  userId: string;
  token: string;
  sessionEnd: string;
  paidUntil: Partial<Record<Product, string>> | null;
}

/** Finds a token's session, expired or not. */
export function createCallerFinder(database: Database): (token: string) => Promise<Caller | undefined> {
  return batched(async (tokens: string[]) => {
    const callers = await queryRows<Caller>(
      database,
      // Of a key that repeats, JSON keeps the last value: the latest end.
      sql`
        SELECT user_id AS "userId", token, expires_at AS "sessionEnd",
          (SELECT json_object_agg(product, expires_at ORDER BY expires_at)
           FROM receipts WHERE user_id = sessions.user_id) AS "paidUntil"
        FROM sessions WHERE token = ANY (${textArray(tokens)})`,
    );
    const byToken = new Map(callers.map((caller) => [caller.token, caller]));
    return tokens.map((token) => byToken.get(token));
  });
}
