/** A leaf's header, and what a row costs beside its blob: its pointer, length, id and column types. */
const LEAF_HEADER_BYTES = 8;
const RECORD_HEADER_BYTES = 5;
const CELL_HEADER_BYTES = 7;
const OVERFLOW_POINTER_BYTES = 4;

/** How much of a row stays in its table's leaf, by "Cell Payload Overflow Pages" in SQLite's file format. */
function bytesInLeaf(blobBytes: number, pageBytes: number): number {
  const payload = blobBytes + RECORD_HEADER_BYTES;
  const most = pageBytes - 35;
  if (payload <= most) return CELL_HEADER_BYTES + payload;
  const least = Math.floor(((pageBytes - 12) * 32) / 255) - 23;
  const remainder = least + ((payload - least) % (pageBytes - OVERFLOW_POINTER_BYTES));
  return CELL_HEADER_BYTES + OVERFLOW_POINTER_BYTES + (remainder <= most ? remainder : least);
}

/**
 * SQLite starts a new leaf when the next row does not fit, which wastes a quarter of each. In this order the rows
 * fill their leaves: largest first, each into the first leaf that has room.
 */
export function inPageOrder<Row extends { data: Uint8Array }>(
  rows: readonly Row[],
  pageBytes: number,
): Row[] {
  const leaves: { freeBytes: number; rows: Row[] }[] = [];
  const sized = rows.map((row) => ({ row, bytes: bytesInLeaf(row.data.length, pageBytes) }));
  for (const { row, bytes } of sized.sort((a, b) => b.bytes - a.bytes)) {
    let leaf = leaves.find(({ freeBytes }) => freeBytes >= bytes);
    if (!leaf) leaves.push((leaf = { freeBytes: pageBytes - LEAF_HEADER_BYTES, rows: [] }));
    leaf.freeBytes -= bytes;
    leaf.rows.push(row);
  }
  return leaves.flatMap((leaf) => leaf.rows);
}
