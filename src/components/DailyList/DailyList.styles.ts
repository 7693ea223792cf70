import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  skeletonRow: { height: 48, justifyContent: 'center' },
});
