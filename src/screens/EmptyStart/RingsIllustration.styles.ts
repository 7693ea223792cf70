import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  symbol: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
