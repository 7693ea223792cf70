import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ value: { maxWidth: '40%' } });
