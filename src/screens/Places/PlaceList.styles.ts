import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  caption: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
