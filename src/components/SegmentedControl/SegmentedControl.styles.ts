import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.inset, backgroundColor: colors.background },
  segment: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 10 },
  selectedThumb: { backgroundColor: colors.accent },
});
