import { G, Path, Text } from 'react-native-svg';

import { useLocalizer } from '../../hooks/useLocalizer';
import { colors, fonts } from '../../styles/tokens';
import { PictureDisc } from '../curves/PictureDisc';

const CARDINAL_LABELS = [
  { directionDeg: 0, x: 0, y: -32 },
  { directionDeg: 90, x: 36, y: 4 },
  { directionDeg: 180, x: 0, y: 41 },
  { directionDeg: 270, x: -36, y: 4 },
];
/** Waves from the north: two crests behind an arrow that points down. */
const CRESTS_PATH = 'M-12-20q12 7 24 0M-16-12q16 9 32 0';
const ARROW_PATH = 'M0 0v22M-8 14l8 8l8-8';

/** Wave crests and their direction of travel. */
export function WaveCompass({ directionDeg }: { directionDeg: number }) {
  const { formatCompassPoint } = useLocalizer();
  return (
    <PictureDisc size={84} tickAnglesDeg={[45, 135, 225, 315]}>
      {CARDINAL_LABELS.map((label) => (
        <Text
          key={label.directionDeg}
          x={label.x}
          y={label.y}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={13}
          fill={colors.textOnGradient}
        >
          {formatCompassPoint(label.directionDeg).charAt(0).toUpperCase()}
        </Text>
      ))}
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
    </PictureDisc>
  );
}
