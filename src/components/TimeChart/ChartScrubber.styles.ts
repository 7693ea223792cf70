import { StyleSheet } from 'react-native';

import { colors, radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
  },
  line: { flex: 1, backgroundColor: 'rgba(255, 255, 255, 0.6)' },
  marker: {
    position: 'absolute',
    top: -10,
    left: -9.5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.consensus,
  },
});
