import { View } from 'react-native';

import type { Agreement } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import { styles } from './AgreementBars.styles';

const BAR_HEIGHTS = [6, 9, 13];
export const FILLED_BAR_COUNTS: Record<Agreement, number> = { high: 3, moderate: 2, low: 1 };

export function AgreementBars({ agreement }: { agreement: Agreement }) {
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, barIndex) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors.agreement[agreement] },
            barIndex >= FILLED_BAR_COUNTS[agreement] && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}
