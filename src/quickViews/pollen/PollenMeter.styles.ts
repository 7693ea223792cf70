import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  steps: { height: 7, flexDirection: 'row', gap: 3 },
  step: { flex: 1, borderRadius: radius.full, backgroundColor: colors.divider },
});
