import { StyleSheet } from 'react-native';

import { radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  fmi: { borderRadius: radius.full },
  metno: { borderRadius: 1, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  openmeteo: { borderRadius: 1.5, transform: [{ scale: 0.92 }] },
});
