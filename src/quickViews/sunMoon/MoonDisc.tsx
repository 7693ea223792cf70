import Svg, { Circle, G, Path } from 'react-native-svg';

import type { MoonPhase } from '../../domain/moon';
import { buildMoonPath } from './moonPath';
import { skyColors } from './skyColors';

/** The lunar seas as seen from the northern hemisphere. */
const MARIA = [
  { cx: -0.3, cy: -0.45, r: 0.26 },
  { cx: 0.2, cy: -0.42, r: 0.17 },
  { cx: 0.42, cy: -0.1, r: 0.2 },
  { cx: -0.58, cy: 0, r: 0.22 },
  { cx: -0.22, cy: 0.38, r: 0.14 },
  { cx: 0.6, cy: 0.28, r: 0.1 },
];

export function MoonDisc({ phase, lat, size }: { phase: MoonPhase; lat: number; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2">
      <Circle r={1} fill={skyColors.moonShadow} />
      <Path d={buildMoonPath(phase, lat)} fill={skyColors.moon} />
      <G fill={skyColors.moonShadow} opacity={0.16} transform={`rotate(${lat < 0 ? 180 : 0})`}>
        {MARIA.map((mare) => (
          <Circle key={mare.cx} {...mare} />
        ))}
      </G>
    </Svg>
  );
}
