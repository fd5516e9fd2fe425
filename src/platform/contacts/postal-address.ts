type Part = string | null | undefined;

/** One line, in the order that Brazilians write it. */
export function addressLine(...parts: Part[]): string {
  return parts
    .flatMap((part) => part?.split("\n").map((line) => line.trim()) ?? [])
    .filter(Boolean)
    .join(", ");
}
