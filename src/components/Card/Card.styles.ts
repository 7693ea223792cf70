import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  main: { padding: spacing.lg, borderRadius: radius.main },
  surface: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface },
});
