import { StyleSheet } from 'react-native';

import { colors, radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  bars: { flex: 1, gap: 2.5 },
  track: { height: 7, marginBottom: 1, borderRadius: radius.full, backgroundColor: colors.divider },
  consensusBar: { height: 7, borderRadius: radius.full, backgroundColor: colors.consensus },
  sourceBar: { height: 2.5, borderRadius: radius.full },
  dimmed: { opacity: 0.3 },
});
