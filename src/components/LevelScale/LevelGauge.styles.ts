import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
