import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  bar: { overflow: 'hidden', borderRadius: radius.full },
  swatch: { flex: 1, height: 10 },
  cell: { flex: 1 },
});
