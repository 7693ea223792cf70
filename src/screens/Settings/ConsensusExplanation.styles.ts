import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  levels: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.inset },
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedLevel: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  limit: { flex: 1, minWidth: '35%', textAlign: 'right' },
});
