import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../styles/tokens';

export const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
