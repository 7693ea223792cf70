import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../styles/tokens';

const SIZE = 84;
const CENTER = SIZE / 2;
const CARDINAL_TICKS_PATH = 'M42 2v6M42 76v6M2 42h6M76 42h6';
/** Waves from the north: two crests behind an arrow that points down. */
const CRESTS_PATH = 'M26 20q16 9 32 0M23 30q19 10 38 0';
const ARROW_PATH = 'M42 43v24M33 58l9 9l9-9';

/** Wave crests and their direction of travel, with north up. */
export function WaveCompass({ directionDeg }: { directionDeg: number }) {
  return (
    <Svg width={SIZE} height={SIZE} fill="none">
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.inset} />
      <Path d={CARDINAL_TICKS_PATH} stroke={colors.outline} strokeWidth={2} />
      <G
        transform={`rotate(${directionDeg} ${CENTER} ${CENTER})`}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={CRESTS_PATH} stroke={colors.precipitation} />
        <Path d={ARROW_PATH} stroke={colors.text} />
      </G>
    </Svg>
  );
}
