import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  titleButton: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  headlineButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  shrinking: { flexShrink: 1 },
  body: { minHeight: 142, justifyContent: 'center', marginTop: -spacing.xs },
  content: { gap: spacing.sm },
  picture: { justifyContent: 'center' },
  footer: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
