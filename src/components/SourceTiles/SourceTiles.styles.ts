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
  narrowTile: { paddingLeft: 7, paddingTop: 10 },
  stackedTile: {
    flexBasis: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 9,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowName: { flexDirection: 'column', alignItems: 'flex-start' },
  detail: { width: '100%' },
  dimmed: { opacity: 0.7 },
});
