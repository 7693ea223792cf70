import { StyleSheet } from 'react-native';

import { colors } from '../../styles/tokens';

export const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 6 },
  highlight: { paddingHorizontal: 5, borderRadius: 7, overflow: 'hidden', backgroundColor: colors.warning },
});
