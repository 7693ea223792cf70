import { G, Path } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import { CompassDisc } from '../curves/CompassDisc';

/** Waves from the north: two crests behind an arrow that points down. */
const CRESTS_PATH = 'M-12-20q12 7 24 0M-16-12q16 9 32 0';
const ARROW_PATH = 'M0 0v22M-8 14l8 8l8-8';

/** Wave crests and their direction of travel. */
export function WaveCompass({ directionDeg }: { directionDeg: number }) {
  return (
    <CompassDisc size={84}>
      <G
        transform={`rotate(${directionDeg})`}
        fill="none"
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={CRESTS_PATH} stroke={colors.precipitation} />
        <Path d={ARROW_PATH} stroke={colors.text} />
      </G>
    </CompassDisc>
  );
}
