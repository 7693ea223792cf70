import { Circle, Path, Text } from 'react-native-svg';

import { convertToRadians } from '../../domain/coordinates';
import { colors, fonts } from '../../styles/tokens';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { PictureDisc } from '../curves/PictureDisc';
import { ARROW_PATH, getDirection } from './windCurve';

const CARDINAL_DIRECTIONS_DEG = [0, 90, 180, 270];
const TICK_ANGLES_DEG = [45, 135, 225, 315];
const LABEL_RADIUS = 36;

/** The arrow points where the wind blows. */
export function WindCompass({ sample, context, size }: CurvePictureProps) {
  const directionDeg = getDirection(sample);
  return (
    <PictureDisc size={size} tickAnglesDeg={TICK_ANGLES_DEG}>
      {CARDINAL_DIRECTIONS_DEG.map((angleDeg) => (
        <Text
          key={angleDeg}
          x={LABEL_RADIUS * Math.sin(convertToRadians(angleDeg))}
          y={4.5 - LABEL_RADIUS * Math.cos(convertToRadians(angleDeg))}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={13}
          fill={colors.textOnGradient}
        >
          {context.localizer.formatCompassPoint(angleDeg).charAt(0).toUpperCase()}
        </Text>
      ))}
      {directionDeg === null ? (
        <Circle r={5} fill={colors.consensus} />
      ) : (
        <Path d={ARROW_PATH} fill={colors.consensus} transform={`rotate(${directionDeg}) scale(3.4)`} />
      )}
    </PictureDisc>
  );
}
