import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import type { Maneuver } from "@/lib/directions/route";
import { FONT } from "@/theme";

/** White on green, like the sign over the road. */
export const ExitSign = memo(function ExitSign({ sign }: { sign: NonNullable<Maneuver["sign"]> }) {
  const texts = useMessages(guidanceMessages);
  const plates = [...(sign.exitRef ? [texts.exit(sign.exitRef)] : []), ...sign.roadRefs.slice(0, 2)];
  return (
    <View testID="exit-sign" style={styles.sign}>
      {plates.map((plate) => (
        <MapText key={plate} style={styles.plate}>
          {plate}
        </MapText>
      ))}
      {sign.towards.length > 0 && (
        <MapText numberOfLines={2} style={styles.towards}>
          {sign.towards.slice(0, 3).join(" · ")}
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
