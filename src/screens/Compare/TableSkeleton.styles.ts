import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  rows: { flex: 1, gap: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
});
