import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
});
