import { View } from 'react-native';

import { styles } from './Swatch.styles';

/** The color key at the start of a Row. */
export function Swatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}
