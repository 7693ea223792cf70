import { View } from 'react-native';

import type { MapMarker } from '../../services/interfaces/WeatherMap';
import { colors } from '../../styles/tokens';
import { styles } from './MapSymbols.styles';

// Both roots set `collapsable`, because a native marker takes its size from its first native child.

/** A disc in the middle of a 44 pt touch target. */
export function MarkerSymbol({ icon: Icon, color }: Pick<MapMarker, 'icon' | 'color'>) {
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Icon size={15} strokeWidth={2.5} color={colors.textInverse} />
      </View>
    </View>
  );
}

export function PlaceSymbol() {
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={styles.placeDot} />
    </View>
  );
}
