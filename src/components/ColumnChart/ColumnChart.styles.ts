import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  zeroLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  plot: { alignSelf: 'stretch', alignItems: 'center' },
  bar: { width: '62%', maxWidth: 24, borderRadius: 6 },
});
