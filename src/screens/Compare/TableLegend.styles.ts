import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  legend: { gap: spacing.sm, padding: spacing.lg },
});
