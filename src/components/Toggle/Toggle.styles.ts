import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -spacing.xs },
  track: { width: 48, padding: spacing.xxs, borderRadius: radius.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accentLight },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.text },
});
