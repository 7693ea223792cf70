import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { convertToRadians } from '../../domain/coordinates';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors, fonts } from '../../styles/tokens';
import { PictureDisc } from './PictureDisc';

const CARDINAL_DIRECTIONS_DEG = [0, 90, 180, 270];
const TICK_ANGLES_DEG = [45, 135, 225, 315];
const LABEL_RADIUS = 36;

/** A PictureDisc with the initials of the cardinal directions. */
export function CompassDisc({ size, children }: { size: number; children: ReactNode }) {
  const { formatCompassPoint } = useLocalizer();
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
          {formatCompassPoint(angleDeg).charAt(0).toUpperCase()}
        </Text>
      ))}
      {children}
    </PictureDisc>
  );
}
