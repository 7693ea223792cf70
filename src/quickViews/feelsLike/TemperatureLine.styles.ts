import { StyleSheet } from 'react-native';

import { colors, radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  container: { height: 66 },
  track: {
    position: 'absolute',
    top: 29,
    left: 0,
    right: 0,
    height: 8,
    borderRadius: radius.full,
    opacity: 0.35,
  },
  difference: { position: 'absolute', top: 29, height: 8, backgroundColor: colors.accentLight },
  dot: {
    position: 'absolute',
    top: 24,
    width: 18,
    height: 18,
    marginLeft: -9,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  feelsLikeDot: { top: 20, width: 26, height: 26, marginLeft: -13, backgroundColor: colors.consensus },
  label: { position: 'absolute', top: 48, width: 160, marginLeft: -80 },
  feelsLikeLabel: { top: 0 },
});
