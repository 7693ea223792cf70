import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../styles/tokens';

export const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
