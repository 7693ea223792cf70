import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  message: { justifyContent: 'center' },
  list: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  listContent: { paddingHorizontal: spacing.lg },
  listTitle: { paddingTop: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
});
