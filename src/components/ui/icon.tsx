import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { usePalette } from "@/theme";
import type { Tone } from "./app-text";

/** An Ionicons name, or a Material Design name after "md:". */
export type IconId = IoniconsIconName | `md:${MaterialDesignIconsIconName}`;

interface Props {
  name: IconId;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 22, tone = "text", color }: Props): ReactElement {
  const palette = usePalette();
  const look = { size, color: color ?? palette[tone], "aria-hidden": true };
  return name.startsWith("md:") ? (
    <MaterialDesignIcons name={name.slice(3) as MaterialDesignIconsIconName} {...look} />
  ) : (
    <Ionicons name={name as IoniconsIconName} {...look} />
  );
}
