import { StyleSheet } from 'react-native';

import { radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  swatch: { width: 6, height: 32, borderRadius: radius.full },
});
