import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '../../components/Banner/Banner';
import { useLocalizer } from '../../hooks/useLocalizer';

/** Says that one part of a view did not load. */
export function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { translate } = useLocalizer();
  return (
    <Banner
      icon={CloudOff}
      message={message}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
