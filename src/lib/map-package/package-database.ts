export type SqlValue = string | number | Uint8Array | null;

/** Read-only, synchronous access to a map package. Blobs come back as `Uint8Array`. */
export interface PackageDatabase {
  /** `sql` is a constant, so an implementation keeps it prepared. */
  all<Row>(sql: string, params?: readonly SqlValue[]): Row[];
}
