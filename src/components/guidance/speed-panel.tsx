import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapCard } from "@/components/map/map-card";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import { speedInUnits } from "@/lib/directions/formats";
import { useWording } from "@/store/settings-store";
import { FONT } from "@/theme";
import { useProgress } from "./use-progress";

const DIAL_SIZE = 64;

/** Brazil's R-19 sign: black figures on white, in a red ring. */
export const LimitSign = memo(function LimitSign({ limit, size }: { limit: number; size: number }) {
  const texts = useMessages(guidanceMessages);
  const fontSize = size * (limit >= 100 ? 0.36 : 0.44);
  return (
    <View
      accessible
      role="img"
      aria-label={texts.limit(limit)}
      style={[styles.sign, { width: size, height: size, borderWidth: size * 0.115 }]}
    >
      <MapText
        allowFontScaling={false}
        style={{ fontFamily: FONT.bold, fontSize, lineHeight: fontSize * 1.2, color: SIGNAL.ink }}
      >
        {limit}
      </MapText>
    </View>
  );
});

export function SpeedPanel(): ReactElement | null {
  const texts = useMessages(guidanceMessages);
  const { units } = useWording();
  const shown = useProgress(({ speedMps, speedLimitKmh, isEstimate }) => ({
    speed: isEstimate ? undefined : speedInUnits(speedMps * 3.6, units),
    limit: speedLimitKmh && speedInUnits(speedLimitKmh, units),
  }));
  if (!shown) return null;
  const { speed, limit } = shown;
  const unit = units === "km" ? "km/h" : "mph";
  const isOver = speed !== undefined && !!limit && speed > limit;
  return (
    <MapCard style={[styles.panel, isOver && styles.over]}>
      {!!limit && (
        <View testID="speed-limit">
          <LimitSign limit={limit} size={DIAL_SIZE - 6} />
        </View>
      )}
      <View
        testID="speed"
        accessible
        role="img"
        aria-label={
          speed === undefined
            ? texts.unknownSpeed
            : texts.speed(speed, unit) + (isOver ? `, ${texts.overLimit}` : "")
        }
        style={styles.dial}
      >
        <MapText allowFontScaling={false} style={styles.speed}>
          {speed ?? "–"}
        </MapText>
        <MapText allowFontScaling={false} style={styles.unit}>
          {unit}
        </MapText>
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  panel: { width: DIAL_SIZE, alignItems: "center", padding: 2, borderRadius: DIAL_SIZE / 2 },
  over: { backgroundColor: "#b91c1c" },
  sign: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 99,
    borderColor: SIGNAL.red,
    backgroundColor: SIGNAL.white,
    boxShadow: "0 0 0 1.5px #ffffff",
  },
  dial: { height: DIAL_SIZE - 6, alignItems: "center", justifyContent: "center" },
  speed: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 28, fontVariant: ["tabular-nums"] },
  unit: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 14 },
});
