import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  button: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  rename: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.destructive },
});
