import { StyleSheet } from 'react-native';

import { radius } from '../../styles/tokens';
import { CARD_PICTURE_HEIGHT } from '../frame/QuickViewCard';

export const styles = StyleSheet.create({
  map: { height: CARD_PICTURE_HEIGHT, overflow: 'hidden', borderRadius: radius.inset },
  // The image does not show the weather now.
  outdated: { opacity: 0.5 },
});
