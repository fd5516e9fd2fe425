import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import type { Maneuver } from "@/lib/directions/route";
import { mostTextScale } from "@/lib/route-drawing/text-fit";
import { FONT } from "@/theme";

const MOST_LETTERS = 40;
const UNBROKEN_LETTERS = 16;

/** As many places as two lines hold. A line breaks between places, and not inside a short one. */
function towardsText(places: readonly string[]): string {
  return places
    .filter((_, index) => index === 0 || places.slice(0, index + 1).join(" · ").length <= MOST_LETTERS)
    .map((place) => (place.length <= UNBROKEN_LETTERS ? place.replaceAll(" ", "\u00a0") : place))
    .join("\u00a0· ");
}

/** White on green, like the sign over the road. */
export const ExitSign = memo(function ExitSign({ sign }: { sign: NonNullable<Maneuver["sign"]> }) {
  const texts = useMessages(guidanceMessages);
  // It shares the card with the street and the lanes, so it grows half as much as they do.
  const mostScale = (1 + mostTextScale(18, useWindowDimensions().height)) / 2;
  const plates = [...(sign.exitRef ? [texts.exit(sign.exitRef)] : []), ...sign.roadRefs.slice(0, 2)];
  return (
    <View testID="exit-sign" style={styles.sign}>
      {plates.map((plate) => (
        <MapText key={plate} maxFontSizeMultiplier={mostScale} style={styles.plate}>
          {plate}
        </MapText>
      ))}
      {sign.towards.length > 0 && (
        <MapText numberOfLines={2} maxFontSizeMultiplier={mostScale} style={styles.towards}>
          {towardsText(sign.towards)}
        </MapText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sign: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
    marginHorizontal: 10,
    marginBottom: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: SIGNAL.white,
    backgroundColor: SIGNAL.signGreen,
  },
  plate: {
    fontFamily: FONT.bold,
    color: SIGNAL.ink,
    backgroundColor: SIGNAL.white,
    paddingHorizontal: 6,
    borderRadius: 5,
    overflow: "hidden",
  },
  towards: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24, flexShrink: 1 },
});
