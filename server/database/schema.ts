import {
  bigserial,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { LineString, Point } from "geojson";
import type { MapChange } from "@/lib/map-package/map-change";
import type { Product, ReportType, ReviewStatus } from "@/types/api";

const time = () => timestamp({ withTimezone: true });
const stamps = () => ({ createdAt: time().notNull(), updatedAt: time().notNull() });
const position = () => ({ lat: doublePrecision().notNull(), lon: doublePrecision().notNull() });
const owner = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

// The first four tables are laid out as better-auth expects them.
export const users = pgTable("users", {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
  ...stamps(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: text().primaryKey(),
    userId: owner(),
    token: text().notNull().unique(),
    expiresAt: time().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...stamps(),
  },
  (table) => [index().on(table.userId)],
);

export const logins = pgTable(
  "logins",
  {
    id: text().primaryKey(),
    userId: owner(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: time(),
    refreshTokenExpiresAt: time(),
    scope: text(),
    ...stamps(),
  },
  (table) => [index().on(table.userId)],
);

export const verifications = pgTable("verifications", {
  id: text().primaryKey(),
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: time().notNull(),
  ...stamps(),
});

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    userId: owner(),
    type: text().$type<ReportType>().notNull(),
    ...position(),
    note: text().notNull(),
    status: text().$type<ReviewStatus>().notNull().default("sent"),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.status, table.createdAt)],
);

export const changes = pgTable("changes", {
  id: text().primaryKey(),
  /** Orders the changes of one day. */
  sequence: bigserial({ mode: "number" }),
  publishedDate: date().notNull(),
  type: text().$type<MapChange["type"]>().notNull(),
  geometry: jsonb().$type<MapChange["geometry"]>().notNull(),
  attrs: jsonb().$type<MapChange["attrs"]>().notNull(),
});

export const receipts = pgTable(
  "receipts",
  {
    store: text().notNull(),
    transactionId: text().notNull(),
    /** Null once its account is deleted: another may then restore what is left of the month. */
    userId: text().references(() => users.id, { onDelete: "set null" }),
    product: text().$type<Product>().notNull(),
    expiresAt: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.transactionId] }), index().on(table.userId)],
);

export const places = pgTable("places", {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  ...position(),
});

export const cameras = pgTable("cameras", {
  id: text().primaryKey(),
  ...position(),
  heading: integer(),
  limitKmh: integer(),
});

export const incidents = pgTable("incidents", {
  id: text().primaryKey(),
  geometry: jsonb().$type<LineString | Point>().notNull(),
  delayS: integer().notNull(),
  validUntil: time().notNull(),
  description: text().notNull(),
});

/** Counts the operator's edits of each data set, so that every instance knows when its copy is stale. */
export const revisions = pgTable("revisions", {
  dataSet: text().$type<"changes" | "places" | "cameras" | "incidents">().primaryKey(),
  revision: integer().notNull(),
});
