import { View } from 'react-native';

import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { styles } from './StatRow.styles';

export interface Stat {
  label: string;
  value: string;
  /** `value` with units spelled out. */
  spokenValue?: string;
  color?: string;
}

/** Two to four labelled values side by side. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.row, isStacked && styles.stacked]}>
      {stats.map(({ label, value, spokenValue = value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenValue}`}
          style={isStacked ? styles.stackedStat : styles.stat}
        >
          <AppText variant="footnote" color={colors.textSecondary}>
            {label}
          </AppText>
          <AppText weight="bold" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
