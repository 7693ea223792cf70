import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
});
