import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
