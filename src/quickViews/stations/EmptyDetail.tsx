import { View } from 'react-native';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useQuickViewContext } from '../frame/QuickViewContext';
import { styles } from './EmptyDetail.styles';

/** The body of a detail that has no current measurement. */
export function EmptyDetail({ message }: { message: string }) {
  const { view } = useQuickViewContext();
  const { translate } = useLocalizer();
  return (
    <View style={styles.container}>
      <StateMessage icon={view.icon} title={translate('stations.emptyTitle')} message={message} />
    </View>
  );
}
