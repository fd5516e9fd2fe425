import { Option } from "commander";
import type { DatabaseLocation } from "../../server/database/database";

export interface DataOptions {
  data: string;
}

export const dataOption = () =>
  new Option(
    "--data <dir>",
    "the server's data folder; with DATABASE_URL set, the data is in that database",
  ).default(".turnbyturn/server");

export function databaseLocation({ data }: DataOptions): DatabaseLocation {
  return { dataDir: data, databaseUrl: process.env.DATABASE_URL || undefined };
}
