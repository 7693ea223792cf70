import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  refusal: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
