import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xl },
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedPill: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  name: { flexShrink: 1 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.xl, pointerEvents: 'none' },
});
