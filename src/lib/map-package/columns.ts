export type Column = Uint8Array | Uint16Array | Uint32Array;

const alignedBytes = (bytes: number): number => (bytes + 3) & ~3;

function narrowestColumn(values: readonly number[]): Column {
  const largest = values.reduce((a, b) => Math.max(a, b), 0);
  if (largest === 0) return new Uint8Array(0);
  if (largest < 2 ** 8) return new Uint8Array(values);
  return largest < 2 ** 16 ? new Uint16Array(values) : new Uint32Array(values);
}

/**
 * Packs lists of unsigned integers into one blob: a word for each list (length × 8 + bytes a value),
 * then the lists, each in its narrowest type. A list of zeros takes no room.
 */
export function packColumns(lists: readonly (readonly number[])[]): Uint8Array {
  const columns = lists.map(narrowestColumn);
  let offset = 4 * lists.length;
  const blob = new Uint8Array(columns.reduce((sum, column) => sum + alignedBytes(column.byteLength), offset));
  const header = new Uint32Array(blob.buffer, 0, lists.length);
  columns.forEach((column, i) => {
    header[i] = lists[i].length * 8 + (column.length > 0 ? column.BYTES_PER_ELEMENT : 0);
    blob.set(new Uint8Array(column.buffer), offset);
    offset += alignedBytes(column.byteLength);
  });
  return blob;
}

const NOTHING = new Uint8Array(0);
const ZEROS = new Uint8Array(2 ** 16);

/** Views over a packed blob, with no copying. A column of zeros may be longer than it was. */
export function unpackColumns(blob: Uint8Array, count: number): Column[] {
  const { buffer, byteOffset } = blob.byteOffset % 4 === 0 ? blob : new Uint8Array(blob);
  const header = new Uint32Array(buffer, byteOffset, count);
  const columns: Column[] = [];
  let offset = byteOffset + 4 * count;
  for (let i = 0; i < count; i++) {
    const length = header[i] >>> 3;
    const width = header[i] & 7;
    if (width === 1) columns.push(new Uint8Array(buffer, offset, length));
    else if (width === 2) columns.push(new Uint16Array(buffer, offset, length));
    else if (width === 4) columns.push(new Uint32Array(buffer, offset, length));
    else if (length === 0) columns.push(NOTHING);
    else columns.push(length <= ZEROS.length ? ZEROS : new Uint8Array(length));
    offset += alignedBytes(length * width);
  }
  return columns;
}
