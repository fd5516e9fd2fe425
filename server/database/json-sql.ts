import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database";

// The drivers spend their time by the parameter and by the cell, so bulk data crosses as one JSON text.

const ROWS_PER_QUERY = 1_000;

const list = (parts: SQL[]) => sql.join(parts, sql`, `);
const givenColumns = (table: PgTable) =>
  Object.entries(getTableColumns(table)).filter(([, { hasDefault }]) => !hasDefault);
const columnNames = (table: PgTable) =>
  givenColumns(table).map(([key]) => sql`${sql.identifier(toSnakeCase(key))}`);

export function* chunksOf<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let first = 0; first < rows.length; first += ROWS_PER_QUERY)
    yield rows.slice(first, first + ROWS_PER_QUERY);
}

/** A column with a default always gets it. Any other that a row lacks is null. */
export function insertSql<Table extends PgTable>(table: Table, rows: readonly Table["$inferInsert"][]): SQL {
  const fields = givenColumns(table).map(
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

/** All of a table, a page at a time, so that other queries and requests get their turns in between. */
export async function* scanTable<Row extends { id: string }>(
  database: Database,
  table: PgTable,
): AsyncGenerator<Row[]> {
  const fields = Object.keys(getTableColumns(table)).map(
    (key) => sql`${sql.identifier(toSnakeCase(key))} AS ${sql.identifier(key)}`,
  );
  for (let lastId: string | undefined = ""; lastId !== undefined;) {
    const page: Row[] = await queryRows(
      database,
      sql`SELECT ${list(fields)} FROM ${table} WHERE id > ${lastId} ORDER BY id LIMIT ${ROWS_PER_QUERY}`,
    );
    yield page;
    lastId = page.at(ROWS_PER_QUERY - 1)?.id;
  }
}
