import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

const SEGMENT_WIDTH = 62;

export const styles = StyleSheet.create({
  // With large text the control wraps below its label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  temperatureControl: { minWidth: 2 * SEGMENT_WIDTH },
  windControl: { minWidth: 3 * SEGMENT_WIDTH, maxWidth: '100%' },
});
