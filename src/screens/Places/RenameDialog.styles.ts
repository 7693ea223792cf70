import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.inset },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    backgroundColor: colors.night,
  },
  dialog: { gap: spacing.md, backgroundColor: colors.surfaceRaised },
  input: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentLight,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  invalidInput: { borderColor: colors.level.poor },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '40%' },
});
