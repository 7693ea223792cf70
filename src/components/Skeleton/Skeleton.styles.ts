import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  block: { backgroundColor: 'rgba(255, 255, 255, 0.1)' },
});
