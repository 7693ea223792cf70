import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  labels: { height: 16 },
  // The box is wider than the estimated text, so that a wide label is not truncated.
  label: { position: 'absolute', marginLeft: -8 },
});
