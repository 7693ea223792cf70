import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useDeviceLocalizer } from '../../hooks/useLocalizer';
import { styles } from './RecoveryScreen.styles';

/** Replaces the root layout after a render error, so it cannot use the layout's contexts. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { translate } = useDeviceLocalizer();
  return (
    <View style={styles.screen}>
      <StateMessage
        icon={TriangleAlert}
        title={translate('common.crashTitle')}
        message={translate('common.crashBody')}
        action={{ label: translate('common.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}
