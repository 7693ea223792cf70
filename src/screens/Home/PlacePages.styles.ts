import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  page: { width: '100%', height: '100%' },
});
