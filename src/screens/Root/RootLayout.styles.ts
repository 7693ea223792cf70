import { StyleSheet } from 'react-native';

import { colors } from '../../styles/tokens';

export const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
