import { View } from 'react-native';

import type { SourceId } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import { styles } from './SourceMarker.styles';

interface SourceMarkerProps {
  sourceId: SourceId;
  size?: number;
}

/** A circle, a diamond or a square, so that color is not the only signal. */
export function SourceMarker({ sourceId, size = 8 }: SourceMarkerProps) {
  return (
    <View
      style={[styles[sourceId], { width: size, height: size, backgroundColor: colors.source[sourceId] }]}
    />
  );
}
