import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  statusRow: {
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  sources: { marginTop: spacing.md },
  // Two lines are reserved, so that the usual sentence does not move the sections below.
  sentence: { minHeight: 36, justifyContent: 'center', marginTop: 10 },
});
