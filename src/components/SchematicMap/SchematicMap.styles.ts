import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.map.sea },
  canvas: { flex: 1 },
  image: { position: 'absolute', opacity: 0.85 },
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  label: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.small },
  labelBackground: { backgroundColor: colors.map.labelBackground },
  dot: { width: 10, height: 10, borderRadius: radius.full, borderWidth: 1, borderColor: colors.background },
  northMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.map.labelBackground,
  },
  zoomButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.map.labelBackground,
  },
});
