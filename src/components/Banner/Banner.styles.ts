import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.warningSurface,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '38%', justifyContent: 'center' },
  stackedAction: { maxWidth: '100%', width: '100%' },
});
