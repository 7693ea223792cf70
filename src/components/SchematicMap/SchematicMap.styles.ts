import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const MAP_COLORS = {
  sea: '#0F2150',
  land: colors.surfaceRaised,
  neighbour: '#2A2966',
  coastline: 'rgba(183, 172, 255, 0.55)',
  range: 'rgba(143, 128, 255, 0.1)',
  labelBackground: 'rgba(21, 20, 60, 0.78)',
};

export const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.sea },
  canvas: { flex: 1 },
  image: { position: 'absolute', opacity: 0.85 },
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  label: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.small },
  labelBackground: { backgroundColor: MAP_COLORS.labelBackground },
  dot: { width: 10, height: 10, borderRadius: radius.full, borderWidth: 1, borderColor: colors.background },
  northMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: MAP_COLORS.labelBackground,
  },
  zoomButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: MAP_COLORS.labelBackground,
  },
});
