import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    backgroundColor: colors.surfaceRaised,
  },
  date: { flex: 1 },
  legend: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6, backgroundColor: colors.warning },
});
