import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
