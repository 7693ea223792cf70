import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  // As high as a row with a status line, so that nothing moves while scrubbing.
  row: {
    minHeight: 54,
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  focusedRow: { backgroundColor: colors.surfaceRaised },
  dimmed: { opacity: 0.35 },
});
