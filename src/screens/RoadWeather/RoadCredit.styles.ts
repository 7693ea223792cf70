import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
