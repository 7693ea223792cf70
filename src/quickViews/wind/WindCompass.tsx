import { Circle, Path } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import { CompassDisc } from '../curves/CompassDisc';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { ARROW_PATH, getDirection } from './windCurve';

/** The arrow points where the wind blows. */
export function WindCompass({ sample, size }: CurvePictureProps) {
  const directionDeg = getDirection(sample);
  return (
    <CompassDisc size={size}>
      {directionDeg === null ? (
        <Circle r={5} fill={colors.consensus} />
      ) : (
        <Path d={ARROW_PATH} fill={colors.consensus} transform={`rotate(${directionDeg}) scale(3.4)`} />
      )}
    </CompassDisc>
  );
}
