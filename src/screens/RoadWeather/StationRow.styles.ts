import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const ROW_HEIGHT = 64;

export const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconTile: { padding: 10, borderRadius: radius.inset, backgroundColor: colors.surfaceRaised },
  texts: { flex: 1 },
  estimate: { maxWidth: '27%' },
});
