import { z } from "zod";

/** PostgreSQL stores neither NUL nor half a surrogate pair, which is what a length limit leaves of an emoji. */
export const toStorableText = (text: string): string => text.replace(/[\0\ud800-\udfff]/gu, "").trim();

export const isStorable = z.refine<string>(
  (text) => text.trim() === toStorableText(text),
  "has a character that cannot be stored",
);

export const storableText = (maxChars: number) => z.string().trim().max(maxChars).check(isStorable);

/** A name from a file, made fit to show on one line. */
export const labelText = (maxChars: number) =>
  z
    .string()
    .overwrite((text) => toStorableText(text.normalize().replace(/[\s\p{Cc}]+/gu, " ")))
    .max(maxChars);
