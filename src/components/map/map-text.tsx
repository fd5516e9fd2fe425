import type { ComponentProps, ReactElement } from "react";
import { AppText } from "@/components/ui";
import { MAX_TEXT_SCALE } from "./map-look";

export function MapText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}
