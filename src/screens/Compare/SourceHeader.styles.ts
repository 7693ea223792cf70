import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: 3, paddingHorizontal: 3 },
  consensusMarker: {
    width: 18,
    height: 4,
    marginVertical: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.consensus,
  },
});
