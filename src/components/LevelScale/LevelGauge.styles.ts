import { StyleSheet } from 'react-native';

export const GAUGE_SIZE = 84;

export const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
