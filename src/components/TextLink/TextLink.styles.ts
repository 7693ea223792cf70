import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
});
