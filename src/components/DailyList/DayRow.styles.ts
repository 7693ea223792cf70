import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', paddingVertical: spacing.xs },
  stackedRow: { flexDirection: 'column' },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  range: { flexGrow: 1, gap: 5 },
  symbol: { width: 34 },
  agreement: { width: 14 },
});
