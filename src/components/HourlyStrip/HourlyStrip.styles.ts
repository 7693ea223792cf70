import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, overflow: 'hidden' },
  content: { paddingLeft: spacing.lg, paddingRight: 10 },
  skeletons: { flexDirection: 'row', gap: 6 },
});
