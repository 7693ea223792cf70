import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  swatch: { width: 8, height: 32, borderRadius: 4 },
});
