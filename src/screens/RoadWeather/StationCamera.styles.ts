import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

const panel = { borderRadius: radius.inset, backgroundColor: colors.inset };

export const styles = StyleSheet.create({
  camera: { gap: 6 },
  picture: { ...panel, aspectRatio: 16 / 9, justifyContent: 'center', overflow: 'hidden' },
  message: { ...panel, minHeight: 200, justifyContent: 'center', padding: spacing.md },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.inset,
    backgroundColor: colors.background,
  },
  badgeText: { flexShrink: 1 },
});
