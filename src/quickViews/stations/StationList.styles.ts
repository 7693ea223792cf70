import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

const BAR_HEIGHT = 8;

export const styles = StyleSheet.create({
  list: { gap: spacing.md },
  compactList: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  track: { width: '42%', borderRadius: radius.full, backgroundColor: colors.divider },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.full },
});
