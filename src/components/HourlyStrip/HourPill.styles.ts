import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    marginRight: 6,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: 0,
    borderRadius: radius.main,
  },
  dayStart: { backgroundColor: colors.surfaceRaised },
  symbol: { height: 36 },
});
