import { range } from 'd3-array';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useIsNarrowLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { MAX_CLEAR_CLOUD_PCT, type AuroraHour, type Chance } from './auroraOutlook';

const SIZE = 88;
const NARROW_SIZE = 64;
const RAY_COUNT = 17;
const CURTAIN_OPACITIES: Record<Chance, number> = { unknown: 0, unlikely: 0, possible: 0.6, likely: 1 };
const STARS = [
  [24, 22],
  [44, 11],
  [66, 24],
  [34, 40],
  [56, 46],
  [13, 44],
  [76, 42],
];
/** Fells along the lower edge of the disc. */
const HORIZON_PATH = 'M6 66 Q20 56 34 66 Q54 54 82 66 A44 44 0 0 1 6 66Z';

const CLOUD_PATH = 'M20 56 a8 8 0 0 1 2 -16 a13 13 0 0 1 25 -4 a10 10 0 0 1 15 6 a7 7 0 0 1 1 14Z';

/** A round view of the sky in tonight's best hour. Without a `bestHour` the night is bright. */
export function AuroraSky({ bestHour }: { bestHour: AuroraHour | undefined }) {
  const size = useIsNarrowLayout() ? NARROW_SIZE : SIZE;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Defs>
        <LinearGradient id="ray" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.level.severe} stopOpacity={0} />
          <Stop offset={0.5} stopColor={colors.level.good} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.level.good} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={SIZE / 2}
        cy={SIZE / 2}
        r={SIZE / 2}
        fill={bestHour ? colors.background : colors.accentLight}
      />
      {bestHour ? (
        <>
          {STARS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1} fill={colors.text} />
          ))}
          <G opacity={CURTAIN_OPACITIES[bestHour.chance]} fill="url(#ray)">
            {range(RAY_COUNT).map((rayIndex) => (
              <Rect
                key={rayIndex}
                x={10 + rayIndex * 4}
                y={17 + 7 * Math.sin(rayIndex / 2.2)}
                width={3.2}
                height={32}
                rx={1.6}
              />
            ))}
          </G>
          {(bestHour.cloudPct ?? 0) > MAX_CLEAR_CLOUD_PCT && (
            <Path d={CLOUD_PATH} fill={colors.textSecondary} />
          )}
        </>
      ) : (
        <Circle cx={36} cy={58} r={14} fill={colors.sun} />
      )}
      <Path d={HORIZON_PATH} fill={colors.surfaceRaised} />
    </Svg>
  );
}
