import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { styles } from './ListMessage.styles';

/** A state message near the top of the list, where the keyboard does not cover it. */
export function ListMessage(props: ComponentProps<typeof StateMessage>) {
  return (
    <View aria-live="polite" style={styles.container}>
      <StateMessage {...props} />
    </View>
  );
}
