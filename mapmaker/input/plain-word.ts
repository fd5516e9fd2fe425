/** Drops case, accents and punctuation, so that "Speed (km/h)" is `speed_kmh`. */
export const plainWord = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
