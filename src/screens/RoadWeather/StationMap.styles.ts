import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  legend: {
    maxWidth: 288,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
