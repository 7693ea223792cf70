import Clock from 'lucide-react-native/icons/clock';

import { Banner } from '../../components/Banner/Banner';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';

export function StaleNotice({ fetchedAt, onRetry }: { fetchedAt: number; onRetry: () => void }) {
  const { translate, formatDayTime } = useLocalizer();
  const now = useNow();
  return (
    <Banner
      icon={Clock}
      message={translate('quickView.stale', { time: formatDayTime(fetchedAt, now) })}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
