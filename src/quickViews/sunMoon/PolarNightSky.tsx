import { useId } from 'react';
import { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import { skyColors } from './skyColors';

/** Fractions of the width and the height. */
const STARS = [
  [0.05, 0.5],
  [0.13, 0.15],
  [0.21, 0.62],
  [0.3, 0.28],
  [0.68, 0.12],
  [0.76, 0.52],
  [0.87, 0.22],
  [0.95, 0.6],
] as const;

/** Stars and the noon glow over the horizon. Place it inside an Svg. */
export function PolarNightSky({
  width,
  height,
  glowColor,
}: {
  width: number;
  height: number;
  glowColor: string;
}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="100%" rx="50%" ry="100%" fx="50%" fy="100%">
          <Stop offset={0} stopColor={glowColor} stopOpacity={0.75} />
          <Stop offset={1} stopColor={skyColors.nautical} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x={width * 0.2} width={width * 0.6} height={height} fill={`url(#${gradientId})`} />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x * width} cy={y * height} r={1.1} fill={colors.textSecondary} />
      ))}
    </>
  );
}
