import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.inset,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minWidth: 0 },
});
