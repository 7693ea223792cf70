import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../styles/tokens';

interface PictureDiscProps {
  size: number;
  /** Marks on the rim, clockwise from the top. */
  tickAnglesDeg?: readonly number[];
  children: ReactNode;
}

/** The round background of a hero picture. `children` are SVG elements in a radius of 48 around the origin. */
export function PictureDisc({ size, tickAnglesDeg, children }: PictureDiscProps) {
  return (
    <Svg width={size} height={size} viewBox="-48 -48 96 96">
      <Circle r={48} fill={colors.inset} />
      {tickAnglesDeg?.map((angleDeg) => (
        <Path
          key={angleDeg}
          d="M0,-40v6"
          stroke={colors.outline}
          strokeWidth={1.5}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      {children}
    </Svg>
  );
}
