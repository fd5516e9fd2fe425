import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database";

// The drivers spend their time by the parameter and by the cell, so bulk data crosses as one JSON text.

const list = (parts: SQL[]) => sql.join(parts, sql`, `);
const columnNames = (table: PgTable) =>
  Object.keys(getTableColumns(table)).map((key) => sql`${sql.identifier(toSnakeCase(key))}`);

/** A column that a row lacks is null, not its default. */
export function insertSql<Table extends PgTable>(table: Table, rows: readonly Table["$inferInsert"][]): SQL {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    INSERT INTO ${table} (${list(columnNames(table))})
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}::text::json) AS given (${list(fields)})`;
}

export function upsertSql<Table extends PgTable>(table: Table, rows: readonly Table["$inferInsert"][]): SQL {
  const updates = columnNames(table).map((name) => sql`${name} = excluded.${name}`);
  return sql`${insertSql(table, rows)} ON CONFLICT (id) DO UPDATE SET ${list(updates)}`;
}

export function textArray(values: readonly string[]): SQL {
  return sql`ARRAY(SELECT json_array_elements_text(${JSON.stringify(values)}::text::json))`;
}

export async function plainRows<Row>(database: Database, query: SQL): Promise<Row[]> {
  return ((await database.execute(query)) as { rows: Row[] }).rows;
}

/** The rows of a SELECT, or of a statement with RETURNING, as JSON has them. */
export async function queryRows<Row>(database: Database, query: SQL): Promise<Row[]> {
  const [{ list }] = await plainRows<{ list: string | null }>(
    database,
    sql`WITH found AS (${query}) SELECT json_agg(found)::text AS list FROM found`,
  );
  return JSON.parse(list ?? "[]");
}
