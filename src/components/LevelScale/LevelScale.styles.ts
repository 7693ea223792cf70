import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  scale: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: 3, paddingTop: 6 },
  segment: { flex: 1, gap: spacing.sm },
  track: { height: 10, borderRadius: radius.full },
  // A long word may extend past its segment, so that it does not break on a narrow screen.
  label: { marginHorizontal: -6 },
  wideLabel: { marginHorizontal: -spacing.xl },
  firstWideLabel: { marginRight: -2 * spacing.xl, alignItems: 'flex-start' },
  lastWideLabel: { marginLeft: -2 * spacing.xl, alignItems: 'flex-end' },
  marker: {
    position: 'absolute',
    top: 0,
    width: 22,
    height: 22,
    marginLeft: -11,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
