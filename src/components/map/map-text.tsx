import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "@/components/ui";
import { mostTextScale } from "@/lib/route-drawing/text-fit";
import { TYPE } from "@/theme";

/** The size that `MapText` of this size is drawn at, under the system's text size. */
export function useGrownSize(fontSize: number): number {
  const { fontScale, height } = useWindowDimensions();
  return fontSize * Math.min(fontScale, mostTextScale(fontSize, height));
}

/** Text over the map. It follows the system's text size as far as leaves the road in view. */
export function MapText(props: ComponentProps<typeof AppText>): ReactElement {
  const { height } = useWindowDimensions();
  const { fontSize = TYPE[props.variant ?? "body"].fontSize } = StyleSheet.flatten(props.style) ?? {};
  return <AppText maxFontSizeMultiplier={mostTextScale(fontSize, height)} {...props} />;
}
