import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Path } from 'react-native-svg';

import { clamp } from '../../domain/numbers';
import { colors } from '../../styles/tokens';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { PictureDisc } from '../curves/PictureDisc';
import { computeTrend } from './pressureCurve';

/** Standard pressure, 1013 hPa, is at the top. */
const getDialAngleDeg = scaleLinear([973, 1053], [-135, 135]).clamp(true);
const TICK_ANGLES_DEG = range(-135, 136, 15);
const ARROW_DEG_PER_HPA = 22;

/** The mark on the dial is the pressure, and the slope of the arrow is its trend. */
export function Barometer({ value, sample, context, size }: CurvePictureProps) {
  const trend = computeTrend(sample.start, context.forecast);
  const strokeProps = {
    stroke: colors.consensus,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <PictureDisc size={size} tickAnglesDeg={TICK_ANGLES_DEG}>
      <Path d="M0,-42v11" strokeWidth={4} transform={`rotate(${getDialAngleDeg(value)})`} {...strokeProps} />
      {trend && (
        <Path
          d="M-15,0H15M5,-10L15,0L5,10"
          strokeWidth={4}
          transform={`rotate(${clamp(-trend.changeHpa * ARROW_DEG_PER_HPA, -75, 75)})`}
          {...strokeProps}
        />
      )}
    </PictureDisc>
  );
}
