import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // The negative margins keep a 44 pt target around one short line of text.
  link: { alignItems: 'center', justifyContent: 'center', marginVertical: -10 },
  linkText: { textDecorationLine: 'underline' },
});
