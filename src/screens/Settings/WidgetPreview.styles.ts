import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const WIDGET_HEIGHT = 166;

export const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  topRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  widget: { minHeight: WIDGET_HEIGHT, justifyContent: 'space-between', paddingVertical: spacing.md },
  smallWidget: { maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  badge: { flexDirection: 'row', marginBottom: spacing.xs },
  hours: { flexDirection: 'row', marginTop: spacing.sm },
  hour: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  message: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  lockScreen: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  lockScreenDisc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
});
