import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3.5, borderRadius: 1.5 },
  emptyBar: { opacity: 0.28 },
});
