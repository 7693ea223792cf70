import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  temperature: { letterSpacing: -2 },
  // The image has transparent padding, which must not make the row taller.
  symbol: { marginVertical: -spacing.lg },
  skeleton: { gap: spacing.sm, paddingTop: 6 },
});
