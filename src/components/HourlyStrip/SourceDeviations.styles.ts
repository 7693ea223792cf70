import { StyleSheet } from 'react-native';

import { colors } from '../../styles/tokens';

export const styles = StyleSheet.create({
  plot: { width: 38, height: 32, flexDirection: 'row', alignItems: 'center' },
  consensusLine: {
    position: 'absolute',
    top: 15.5,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
  column: { flex: 1, alignItems: 'center' },
  dimmed: { opacity: 0.3 },
});
