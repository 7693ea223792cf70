import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.background },
});
