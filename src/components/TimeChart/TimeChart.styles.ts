import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  valueAxis: { position: 'absolute', top: 0, right: 0, width: 64, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', left: 0, right: 0, marginTop: -7 },
  timeAxis: { height: 20 },
  // The box is wider than the estimated text, so that a wide label is not truncated.
  timeLabel: { position: 'absolute', top: spacing.xs, marginLeft: -8 },
});
