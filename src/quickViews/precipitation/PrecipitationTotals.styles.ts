import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { borderRadius: radius.full, backgroundColor: colors.inset },
  bar: { height: 6, borderRadius: radius.full },
});
