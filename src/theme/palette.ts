export type Scheme = "light" | "dark";

const brand = { accent: "#e1a566", onAccent: "#1a1208" };

const light = {
  ...brand,
  background: "#ffffff",
  raised: "#f5f0ea",
  selected: "#ede4d8",
  glass: "rgba(245,240,234,0.86)",
  hairline: "rgba(26,18,8,0.14)",
  outline: "#8f8275",
  text: "#1a1208",
  secondary: "#6b5e52",
  accentText: "#85531a",
  danger: "#b91c1c",
  success: "#166534",
};

export type Palette = typeof light;

const dark: Palette = {
  ...brand,
  background: "#0c0a09",
  raised: "#1c1917",
  selected: "#292524",
  glass: "rgba(28,25,23,0.86)",
  hairline: "rgba(255,255,255,0.14)",
  outline: "#78716c",
  text: "#ffffff",
  secondary: "#a8a29e",
  accentText: "#e1a566",
  danger: "#fca5a5",
  success: "#86efac",
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const GOLD_STOPS = ["#b87d3c", "#e1a566", "#ecc98a"] as const;

/** What floats over the map looks the same in both schemes. */
export const OVER_MAP = {
  glass: "rgba(24,21,19,0.98)",
  solid: "#1c1917",
  error: "#7f1d1d",
  text: "#ffffff",
  scrim: "rgba(12,10,9,0.6)",
} as const;
