import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useDeviceLocalizer } from '../../hooks/useLocalizer';
import { clearCache } from '../../services/query/pruneCache';
import { styles } from './RecoveryScreen.styles';

/**
 * Replaces the root layout after a render error, so it cannot use the layout's contexts.
 * A cached response may have caused the error, so the retry starts without the cache.
 */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { translate } = useDeviceLocalizer();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateMessage
        icon={TriangleAlert}
        title={translate('common.crashTitle')}
        message={translate('common.crashBody')}
        action={{
          label: translate('common.retry'),
          onPress: () => void Promise.allSettled([clearCache()]).then(retry),
        }}
      />
    </ScrollView>
  );
}
