import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
  failure: { flexGrow: 1, justifyContent: 'center' },
});
