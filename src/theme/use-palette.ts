import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./palette";

/** Fixes the scheme of its children, as on the dark cards over the map. */
export const FixedScheme = createContext<Scheme | undefined>(undefined);

export function useScheme(): Scheme {
  const deviceScheme = useColorScheme();
  return use(FixedScheme) ?? (deviceScheme === "dark" ? "dark" : "light");
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
