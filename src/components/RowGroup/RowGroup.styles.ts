import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  note: { paddingVertical: spacing.md },
});
