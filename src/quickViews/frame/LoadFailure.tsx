import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';

export function LoadFailure({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { translate } = useLocalizer();
  const isOnline = useIsOnline();
  return (
    <StateMessage
      icon={isOnline ? CloudOff : WifiOff}
      message={isOnline ? message : `${translate('quickView.offline')} ${message}`}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
