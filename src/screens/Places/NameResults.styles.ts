import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  skeletonRow: { height: 54, justifyContent: 'center', gap: spacing.sm },
});
