import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 66, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { justifyContent: 'center' },
  titles: { flex: 1 },
  weather: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Fits "−20°", so that the symbols of all rows align in winter.
  temperature: { minWidth: 54, fontSize: 24, lineHeight: 30 },
});
