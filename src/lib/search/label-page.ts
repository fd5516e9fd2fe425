import { ENTRY_KINDS, type EntryKind } from "./index-format";

/** The text of an entry. Every "Rua Sete de Setembro" in the country shares one. */
export interface Label {
  kind: EntryKind;
  names: string;
  /** A place's own street and number, or "". */
  street: string;
}

export const LABELS_PER_PAGE = 16;

// A page is text, which needs no decoder on Hermes. A line holds a letter for the kind, a letter for the
// number of characters shared with the line before, the rest of the names, and a tab and the street if any.
const FIRST_LETTER = 32;
const MAX_SHARED = 90;
/** Labels are sorted without their street type, so it moves to the end, as a control character. */
const COMMON_TYPES = ["Rua ", "Avenida ", "Travessa ", "Alameda ", "Praça ", "Estrada ", "Rodovia "];

function moveType(text: string): string {
  const type = COMMON_TYPES.findIndex((start) => text.startsWith(start));
  return type < 0 ? text : text.slice(COMMON_TYPES[type].length) + String.fromCharCode(type + 1);
}

function restoreType(text: string): string {
  const type = text.charCodeAt(text.length - 1) - 1;
  return type < COMMON_TYPES.length ? COMMON_TYPES[type] + text.slice(0, -1) : text;
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  // Stopping at the first half of a surrogate pair keeps the pair whole.
  while (length < MAX_SHARED && a[length] === b[length] && a.charCodeAt(length) < 0xd800) length++;
  return length;
}

/** The texts must hold no control characters. */
export function packLabels(labels: readonly Label[]): string {
  const texts = labels.map(({ names }) => moveType(names));
  const lines = labels.map(({ kind, street }, i) => {
    const shared = sharedLength(texts[i], texts[i - 1] ?? "");
    const head = String.fromCharCode(FIRST_LETTER + ENTRY_KINDS.indexOf(kind), FIRST_LETTER + shared);
    return head + texts[i].slice(shared) + (street && `\t${moveType(street)}`);
  });
  return lines.join("\n");
}

export function unpackLabel(page: string, index: number): Label {
  const lines = page.split("\n", index + 1);
  let text = "";
  for (const line of lines) text = text.slice(0, line.charCodeAt(1) - FIRST_LETTER) + line.slice(2);
  const [names, street = ""] = text.split("\t");
  const kind = ENTRY_KINDS[lines[index].charCodeAt(0) - FIRST_LETTER];
  return { kind, names: restoreType(names), street: restoreType(street) };
}
