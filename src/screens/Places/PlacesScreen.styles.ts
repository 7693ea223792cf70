import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  body: { flex: 1 },
  editButton: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
