import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '../../components/Banner/Banner';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RemoteData } from '../../hooks/useRemoteData';

/** Says that one part of a view did not load, and requests `remoteData` again. */
export function RetryBanner({ message, remoteData }: { message: string; remoteData: RemoteData<unknown> }) {
  const { translate } = useLocalizer();
  if (remoteData.status === 'loading') return null;
  return (
    <Banner
      icon={CloudOff}
      message={message}
      action={{ label: translate('common.retry'), onPress: remoteData.retry }}
    />
  );
}
