import { StyleSheet } from 'react-native';

import { colors, radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  track: { width: '30%', height: 8, borderRadius: radius.full, backgroundColor: colors.inset },
  band: { position: 'absolute', height: 8, borderRadius: radius.full, backgroundColor: colors.accentLight },
  median: {
    position: 'absolute',
    top: -3,
    width: 4,
    height: 14,
    marginLeft: -2,
    borderRadius: radius.full,
    backgroundColor: colors.consensus,
  },
});
