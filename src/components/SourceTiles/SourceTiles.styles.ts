import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  stack: { flexDirection: 'column' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 58,
    gap: spacing.xxs,
    paddingLeft: 9,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
  },
  narrowTile: {
    flexBasis: 'auto',
    minWidth: 64,
    maxWidth: '37%',
    flexShrink: 1,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  stackedTile: { flexBasis: 'auto', maxWidth: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dimmed: { opacity: 0.7 },
});
