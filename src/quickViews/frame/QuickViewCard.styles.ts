import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', columnGap: spacing.sm },
  stackedHeader: { flexDirection: 'column' },
  titleButton: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headlineButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  stackedHeadlineButton: { flexGrow: 0, flexBasis: 'auto', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  body: { minHeight: 142, justifyContent: 'center', marginTop: -spacing.xs },
  content: { gap: spacing.sm },
  picture: { justifyContent: 'center' },
  footer: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
