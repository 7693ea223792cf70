import { StyleSheet } from 'react-native';

import { colors } from '../../styles/tokens';

export const styles = StyleSheet.create({
  plot: { width: 40, height: 34, flexDirection: 'row', alignItems: 'center' },
  consensusLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
  heavyLine: { height: 2, borderRadius: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stem: { position: 'absolute', width: 2 },
  dimmed: { opacity: 0.3 },
});
