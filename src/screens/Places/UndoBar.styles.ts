import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    borderRadius: radius.inset,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, alignSelf: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
