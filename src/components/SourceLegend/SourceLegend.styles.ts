import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
