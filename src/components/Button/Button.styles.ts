import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 18,
    overflow: 'hidden',
  },
  primary: { minHeight: 54 },
  secondary: { minHeight: 54, borderWidth: 1, borderColor: colors.outline },
  compact: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.card },
  icon: { zIndex: 1 },
  label: { flexShrink: 1 },
});
