import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '../../domain/numbers';
import { useIsNarrowLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { styles } from './LevelGauge.styles';

const GAUGE_SIZE = 84;
const NARROW_GAUGE_SIZE = 64;
const STROKE_WIDTH = 9;
const CENTER = GAUGE_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const START_ANGLE = 0.75 * Math.PI;
const FULL_SWEEP = 1.5 * Math.PI;

function buildArcPath(fraction: number): string {
  const sweep = clamp(fraction, 0.01, 1) * FULL_SWEEP;
  const getPoint = (angle: number) =>
    `${CENTER + RADIUS * Math.cos(angle)} ${CENTER + RADIUS * Math.sin(angle)}`;
  const largeArcFlag = sweep > Math.PI ? 1 : 0;
  return `M ${getPoint(START_ANGLE)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getPoint(START_ANGLE + sweep)}`;
}

interface LevelGaugeProps {
  /** From 0 to 1. At 0 only the track is drawn. */
  fraction: number;
  color: string;
  icon: LucideIcon;
}

/** A dial around an icon, sized for the picture of a DetailHero. */
export function LevelGauge({ fraction, color, icon: Icon }: LevelGaugeProps) {
  const size = useIsNarrowLayout() ? NARROW_GAUGE_SIZE : GAUGE_SIZE;
  return (
    <View style={styles.gauge}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${GAUGE_SIZE} ${GAUGE_SIZE}`}
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      >
        <Path d={buildArcPath(1)} stroke={colors.inset} />
        {fraction > 0 && <Path d={buildArcPath(fraction)} stroke={color} />}
      </Svg>
      <View style={styles.icon}>
        <Icon size={size * 0.38} color={colors.text} />
      </View>
    </View>
  );
}
