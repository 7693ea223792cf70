import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/tokens';

const WIDTH = 84;
const HEIGHT = 96;
const GROUND_Y = 86;
const FULL_DEPTH_CM = 100;
const FULL_SNOW_HEIGHT = 64;
const MIN_SNOW_HEIGHT = 8;
const STRIPE_POSITIONS_Y = [14, 34, 54, 74];
const GRASS_PATH =
  'M14 86q0-8-5-13M18 86q0-11 2-18M22 86q1-7 6-10M60 86q0-6-4-9M64 86q0-9-1-15M68 86q1-8 6-12';

/** A measuring stake in snow of `depthCm`, or in grass without snow. */
export function SnowStake({ depthCm }: { depthCm: number }) {
  const snowY = GROUND_Y - MIN_SNOW_HEIGHT - Math.min(1, depthCm / FULL_DEPTH_CM) * FULL_SNOW_HEIGHT;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect x={37} y={4} width={10} height={GROUND_Y} rx={3} fill={colors.textOnGradient} />
      {STRIPE_POSITIONS_Y.map((y) => (
        <Rect key={y} x={37} y={y} width={10} height={10} fill={colors.level.poor} />
      ))}
      {depthCm > 0 ? (
        <Path
          d={`M4 ${GROUND_Y + 2}V${snowY + 6}q0-6 12-6t24 2t26-3t14 7V${GROUND_Y + 2}z`}
          fill={colors.text}
        />
      ) : (
        <Path d={GRASS_PATH} fill="none" stroke={colors.level.good} strokeWidth={2.5} strokeLinecap="round" />
      )}
      <Rect
        y={GROUND_Y}
        width={WIDTH}
        height={6}
        rx={3}
        fill={depthCm > 0 ? colors.precipitation : colors.level.good}
      />
    </Svg>
  );
}
