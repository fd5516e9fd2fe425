import { memo, type ReactElement } from "react";
import Svg, { G, Path, Text } from "react-native-svg";
import { SIGNAL } from "@/components/map/map-look";
import { Icon } from "@/components/ui";
import type { Maneuver } from "@/lib/directions/route";
import { maneuverIcon } from "@/lib/route-drawing/arrow-icons";
import type { ArrowIcon, ArrowPaths } from "@/lib/route-drawing/icon-pen";
import { FONT } from "@/theme";

function Arrow({ paths, color, stroke }: { paths: ArrowPaths; color: string; stroke: number }): ReactElement {
  return (
    <G stroke={color} strokeLinejoin="round">
      <Path d={paths.shaft} fill="none" strokeWidth={stroke} strokeLinecap="round" />
      {paths.head && <Path d={paths.head} fill={color} strokeWidth={4} />}
    </G>
  );
}

interface ArrowArtProps {
  icon: ArrowIcon;
  size: number;
  color: string;
  exitNumber?: number;
}

export function ArrowArt({ icon, size, color, exitNumber }: ArrowArtProps): ReactElement {
  const { viewBox, stroke, taken, others, mark } = icon;
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      {others.map((paths, index) => (
        <Arrow key={index} paths={paths} color={SIGNAL.dimArrow} stroke={stroke} />
      ))}
      {taken && <Arrow paths={taken} color={color} stroke={stroke} />}
      {mark && exitNumber !== undefined && (
        <Text
          x={mark.x}
          y={mark.y + 9}
          fontSize={25}
          fontFamily={FONT.bold}
          textAnchor="middle"
          fill={SIGNAL.white}
        >
          {exitNumber}
        </Text>
      )}
    </Svg>
  );
}

interface ManeuverArtProps {
  maneuver: Maneuver;
  size: number;
  color?: string;
}

export const ManeuverArt = memo(function ManeuverArt({
  maneuver,
  size,
  color = SIGNAL.white,
}: ManeuverArtProps) {
  const icon = maneuverIcon(maneuver);
  if (icon) return <ArrowArt icon={icon} size={size} color={color} exitNumber={maneuver.exitNumber} />;
  return (
    <Icon name={maneuver.type === "ferry" ? "md:ferry" : "md:flag-checkered"} size={size} color={color} />
  );
});
