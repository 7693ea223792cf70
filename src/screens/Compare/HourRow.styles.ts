import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  hour: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  consensusCell: { backgroundColor: colors.surface },
  disabledCell: { opacity: 0.7 },
});
