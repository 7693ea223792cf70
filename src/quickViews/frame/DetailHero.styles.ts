import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  narrowValue: { fontSize: 40 },
  phrase: { fontSize: 28, lineHeight: 34, paddingVertical: spacing.sm },
});
