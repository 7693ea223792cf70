import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', gap: spacing.md },
  year: { flex: 1, gap: spacing.xs },
  row: { justifyContent: 'center' },
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.divider },
  season: { height: 8, borderRadius: radius.full, backgroundColor: colors.sun },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
});
