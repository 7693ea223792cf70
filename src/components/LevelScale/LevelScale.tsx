import { View } from 'react-native';

import { clamp } from '../../domain/numbers';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { StatRow, type Stat } from '../StatRow/StatRow';
import { ChartLabel } from '../TimeChart/ChartLabel';
import { styles } from './LevelScale.styles';

const MIN_WIDTH_FOR_FIVE_LABELS = 375;

interface LevelScaleProps {
  segments: readonly { label: string; color: string }[];
  /** In segments: 1.5 is the middle of the second one. */
  position: number;
  spokenLabel: string;
  /** Shown under the scale. */
  stats?: readonly Stat[];
}

/** A horizontal scale of equal segments with a marker at the current value. */
export function LevelScale({ segments, position, spokenLabel, stats }: LevelScaleProps) {
  const markerPercentage = clamp(position / segments.length, 0.02, 0.98) * 100;
  const activeIndex = Math.floor(clamp(position, 0, segments.length - 1));
  // When the labels would collide, only every other one is shown, the active one among them.
  const isCrowded = useScaledWidth() < MIN_WIDTH_FOR_FIVE_LABELS && segments.length >= 5;

  function getLabelStyle(segmentIndex: number) {
    if (!isCrowded) return styles.label;
    if (segmentIndex === 0) return styles.firstWideLabel;
    return segmentIndex === segments.length - 1 ? styles.lastWideLabel : styles.wideLabel;
  }

  return (
    <View style={styles.scale}>
      <View accessible role="img" aria-label={spokenLabel} style={styles.row}>
        {segments.map(({ label, color }, segmentIndex) => (
          <View key={segmentIndex} style={styles.segment}>
            <View style={[styles.track, { backgroundColor: color }]} />
            <View style={getLabelStyle(segmentIndex)}>
              <ChartLabel align="center" numberOfLines={2} isEmphasized={segmentIndex === activeIndex}>
                {isCrowded && (segmentIndex - activeIndex) % 2 !== 0 ? '' : label}
              </ChartLabel>
            </View>
          </View>
        ))}
        <View style={[styles.marker, { left: `${markerPercentage}%` }]} />
      </View>
      {stats && <StatRow stats={stats} />}
    </View>
  );
}
