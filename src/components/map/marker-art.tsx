import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from "react-native-svg";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import type { LatLon } from "@/lib/geo/coordinates";
import { MapMarker } from "@/platform/map-view";
import { PALETTES } from "@/theme";
import { MARKER_SIZE } from "./followed-marker";
import { SIGNAL } from "./map-look";

const FRAME = { width: MARKER_SIZE, height: MARKER_SIZE, viewBox: "-42 -42 84 84" };
const CHEVRON = "M0 -17L13.5 14L0 7.5L-13.5 14Z";

/** An estimate is grey and hollow inside a dashed ring, so it differs by shape as well as colour. */
export function CarArt({ isEstimate }: { isEstimate: boolean }): ReactElement {
  const texts = useMessages(mapMessages);
  const color = isEstimate ? SIGNAL.estimate : SIGNAL.position;
  return (
    <View role="img" testID="car" aria-label={isEstimate ? texts.estimatedPosition : texts.yourPosition}>
      <Svg {...FRAME}>
        {isEstimate ? (
          <Circle
            r={37}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
            strokeWidth={3}
            strokeDasharray="7 7.5"
          />
        ) : (
          <Circle r={35} fill={color} fillOpacity={0.18} />
        )}
        <Circle cy={2} r={27.5} fill={SIGNAL.ink} fillOpacity={0.28} />
        <Circle r={26.5} fill={SIGNAL.white} />
        <Path
          d={CHEVRON}
          fill={isEstimate ? "none" : color}
          stroke={color}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function PositionArt({
  hasHeading,
  isStale,
}: {
  hasHeading: boolean;
  isStale: boolean;
}): ReactElement {
  const { yourPosition } = useMessages(mapMessages);
  const color = isStale ? SIGNAL.estimate : SIGNAL.position;
  return (
    <View role="img" testID="position" aria-label={yourPosition}>
      <Svg {...FRAME}>
        <Defs>
          <RadialGradient id="beam" cx={0} cy={0} r={42} gradientUnits="userSpaceOnUse">
            <Stop offset={0.2} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {hasHeading && <Path d="M-7 0L-22 -36Q0 -48 22 -36L7 0Z" fill="url(#beam)" />}
        <Circle cy={1} r={13} fill={SIGNAL.ink} fillOpacity={0.22} />
        <Circle r={10} fill={color} stroke={SIGNAL.white} strokeWidth={4} />
      </Svg>
    </View>
  );
}

export function DestinationPin({ point }: { point: LatLon }): ReactElement {
  const gold = PALETTES.dark.accent;
  return (
    <MapMarker point={point} anchor="bottom" isOnTop>
      <View testID="destination-pin" style={{ width: 40, height: 50 }}>
        <Svg width={40} height={50} viewBox="0 0 40 50">
          <Ellipse cx={20} cy={47} rx={7} ry={3} fill={SIGNAL.ink} fillOpacity={0.3} />
          <Path
            d="M20 47C15 38 3 31 3 19a17 17 0 0 1 34 0C37 31 25 38 20 47Z"
            fill={SIGNAL.ink}
            stroke={SIGNAL.white}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Path d="M14.5 28.5V11" stroke={gold} strokeWidth={2.2} strokeLinecap="round" />
          <Path d="M14.5 11h14l-3.4 5 3.4 5h-14Z" fill={gold} />
        </Svg>
      </View>
    </MapMarker>
  );
}
