import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';
import { CARD_CHART_HEIGHT } from '../frame/QuickViewCard';

const BAR_HEIGHT = 8;

export const styles = StyleSheet.create({
  timeline: { gap: 6 },
  plot: { minHeight: CARD_CHART_HEIGHT, justifyContent: 'space-evenly', gap: 6, paddingVertical: 6 },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row', gap: spacing.xxs },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 6 },
  titleText: { flex: 1 },
  track: { height: BAR_HEIGHT, marginTop: spacing.xxs, backgroundColor: colors.divider },
  thickTrack: { height: 2 * BAR_HEIGHT, marginTop: spacing.xs },
  bar: { position: 'absolute', minWidth: BAR_HEIGHT, height: '100%', borderRadius: radius.full },
  nowMarker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  dayLabels: { flexDirection: 'row' },
  dayLabel: { flex: 1 },
});
