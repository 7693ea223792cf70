import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius } from '../../styles/tokens';

const MARKER_DISC_SIZE = 28;
const PLACE_HALO_SIZE = 24;

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export const styles = StyleSheet.create({
  target: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disc: {
    ...centered,
    width: MARKER_DISC_SIZE,
    height: MARKER_DISC_SIZE,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
  halo: {
    ...centered,
    width: PLACE_HALO_SIZE,
    height: PLACE_HALO_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  placeDot: {
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
});
