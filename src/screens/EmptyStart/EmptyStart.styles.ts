import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  title: { fontSize: 23, lineHeight: 30 },
  actions: { gap: 10, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
