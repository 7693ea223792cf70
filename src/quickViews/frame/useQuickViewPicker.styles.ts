import { StyleSheet } from 'react-native';

import { colors, fonts, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.main,
    borderTopRightRadius: radius.main,
    backgroundColor: colors.surface,
  },
  title: { fontFamily: fonts.bold, fontSize: 20, color: colors.text },
  option: {
    flexShrink: 1,
    marginLeft: -spacing.lg,
    fontFamily: fonts.regular,
    color: colors.text,
  },
  separator: { width: 'auto', marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
