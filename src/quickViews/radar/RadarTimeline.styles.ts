import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';

export const TRACK_HEIGHT = MIN_TOUCH_SIZE;
export const TICK_WIDTH = 3;

export const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  texts: { flex: 1 },
  track: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: TICK_WIDTH, height: 12, borderRadius: radius.full, backgroundColor: colors.outline },
  labelledTick: { height: 22 },
  elapsedTick: { backgroundColor: colors.text },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 5,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
});
