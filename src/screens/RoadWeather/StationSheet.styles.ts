import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.inset },
  estimate: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconDisc: { padding: 10, borderRadius: radius.full },
  texts: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
});
