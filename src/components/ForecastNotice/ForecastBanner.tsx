import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { PlaceForecast } from '../../domain/placeForecast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../Banner/Banner';

interface ForecastBannerProps {
  forecast: PlaceForecast;
  onRetry: () => void;
}

/** Says why a cached forecast is on show. One failed source is reported in its own tile. */
export function ForecastBanner({ forecast: { updatedAt, sources }, onRetry }: ForecastBannerProps) {
  const { translate, formatDayTime } = useLocalizer();
  const isOnline = useIsOnline();
  const now = useNow();
  if (updatedAt === null) return null;

  const time = formatDayTime(updatedAt, now);
  if (!isOnline) return <Banner icon={WifiOff} message={translate('card.offline', { time })} />;
  const hasRefreshFailed = sources.every(
    (source) => !source.isEnabled || source.status === 'unavailable' || source.hasFailed,
  );
  if (!hasRefreshFailed) return null;
  return (
    <Banner
      icon={CloudOff}
      message={translate('card.refreshFailed', { time })}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
