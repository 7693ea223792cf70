import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../styles/tokens';

/** The round background of a hero picture. `children` are SVG elements in a radius of 48 around the origin. */
export function PictureDisc({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Svg width={size} height={size} viewBox="-48 -48 96 96">
      <Circle r={48} fill={colors.inset} />
      {children}
    </Svg>
  );
}
