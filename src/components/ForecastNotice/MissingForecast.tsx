import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { StateMessage } from '../StateMessage/StateMessage';
import { styles } from './MissingForecast.styles';

interface MissingForecastProps {
  status: 'failed' | 'uncovered';
  placeName: string;
  onRetry: () => void;
}

/** Fills the screen of a place that has no forecast to show. */
export function MissingForecast({ status, placeName, onRetry }: MissingForecastProps) {
  const { translate } = useLocalizer();
  const isOnline = useIsOnline();
  const cause = status === 'failed' && !isOnline ? 'noConnection' : status;
  const action =
    status === 'uncovered'
      ? { label: translate('card.chooseSources'), onPress: () => router.navigate('/settings') }
      : { label: translate('common.retry'), onPress: onRetry };

  return (
    <View style={styles.container}>
      <StateMessage
        icon={{ noConnection: WifiOff, failed: CloudOff, uncovered: MapPinOff }[cause]}
        title={translate(`card.${cause}`)}
        message={translate(`card.${cause}Body`, { place: placeName })}
        action={action}
      />
    </View>
  );
}
