import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  // The rows reach the card's edges, so that the whole handle lies inside its row and receives touches.
  list: { marginHorizontal: -spacing.lg },
  item: {
    paddingRight: spacing.lg,
    paddingLeft: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  divider: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.divider,
  },
  handle: { marginVertical: -spacing.xs, marginRight: -spacing.md },
});
