import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  bar: { overflow: 'hidden', borderRadius: radius.full },
  swatch: { flex: 1, height: 10 },
  // A long name may extend beyond its colors.
  intensity: { marginHorizontal: -spacing.md },
  cell: { flex: 1 },
});
