import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

export type MascotPose = "idle" | "happy" | "paused" | "wince";

const COLORS = {
  body: "#F0443A",
  highlight: "#FF9C93",
  cheek: "#FF7A70",
  outline: "#1D1B2B",
  white: "#FFFFFF",
};

const LINE_PROPS = {
  fill: "none",
  stroke: COLORS.outline,
  strokeWidth: 5,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

const FACES: Record<MascotPose, ReactNode> = {
  idle: (
    <G>
      <Ellipse cx={45} cy={52} rx={10} ry={12} fill={COLORS.white} />
      <Ellipse cx={77} cy={52} rx={10} ry={12} fill={COLORS.white} />
      <Circle cx={47} cy={54} r={5.5} fill={COLORS.outline} />
      <Circle cx={75} cy={54} r={5.5} fill={COLORS.outline} />
      <Circle cx={49} cy={51.5} r={1.8} fill={COLORS.white} />
      <Circle cx={77} cy={51.5} r={1.8} fill={COLORS.white} />
      <Path d="M53 73q8 8 16 0" {...LINE_PROPS} strokeWidth={4} />
    </G>
  ),
  happy: (
    <G>
      <Path d="M36 56q9-13 18 0M68 56q9-13 18 0" {...LINE_PROPS} />
      <Path d="M47 67h28q-1 17-14 17t-14-17z" fill={COLORS.outline} />
      <Path d="M53 80q8-8 16 0q-3 4-8 4t-8-4z" fill={COLORS.highlight} />
    </G>
  ),
  paused: (
    <G>
      <Path d="M36 54q9 9 18 0M68 54q9 9 18 0" {...LINE_PROPS} />
      <Ellipse cx={61} cy={75} rx={4.5} ry={4} fill={COLORS.outline} />
    </G>
  ),
  wince: (
    <G>
      <Path d="M36 44l15 9-15 8M86 44l-15 9 15 8" {...LINE_PROPS} />
      <Rect
        x={44}
        y={68}
        width={34}
        height={14}
        rx={7}
        {...LINE_PROPS}
        fill={COLORS.white}
        strokeWidth={3}
      />
      <Path d="M55 69v12M67 69v12" {...LINE_PROPS} strokeWidth={2.4} />
    </G>
  ),
};

type Props = { pose: MascotPose; size: number };

export const MascotDrawing = ({ pose, size }: Props) => (
  <Svg width={size} height={size} viewBox="0 0 120 120">
    <Path
      d="M61 12c30 0 50 18 50 44s-20 44-50 44c-6 0-11-.6-16-2-7 7-16 11-25 11-2.5 0-3.5-2.5-2-4.5 3-4 5-9 5.5-17C15 80 11 69 11 56c0-26 20-44 50-44z"
      fill={COLORS.body}
    />
    <Path d="M24 40c4-9 12-16 22-19" {...LINE_PROPS} stroke={COLORS.highlight} />
    <Ellipse cx={30} cy={69} rx={7} ry={4.5} fill={COLORS.cheek} />
    <Ellipse cx={92} cy={69} rx={7} ry={4.5} fill={COLORS.cheek} />
    {FACES[pose]}
  </Svg>
);
