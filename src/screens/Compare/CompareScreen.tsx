import { View } from 'react-native';

import { ForecastBanner } from '../../components/ForecastNotice/ForecastBanner';
import { MissingForecast } from '../../components/ForecastNotice/MissingForecast';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import type { Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { usePlaceForecast } from '../../hooks/usePlaceForecast';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ComparisonTable } from './ComparisonTable';
import { styles } from './CompareScreen.styles';

interface CompareScreenProps {
  place: Place;
  /** The day that the table opens at. Any value that is not one of its days opens it at the top. */
  initialDayNumber: number;
}

export function CompareScreen({ place, initialDayNumber }: CompareScreenProps) {
  const { translate, formatDayTime } = useLocalizer();
  const forecast = usePlaceForecast(place);
  const { refreshControl, refresh } = usePullToRefresh(place);
  const now = useNow();
  const { status, updatedAt } = forecast;
  const updateLabel =
    updatedAt !== null && translate('common.updated', { time: formatDayTime(updatedAt, now) });

  return (
    <Screen
      title={translate('compare.title')}
      subtitle={[place.name, updateLabel].filter(Boolean).join(' · ')}
    >
      <View style={styles.banner}>
        <ForecastBanner forecast={forecast} onRetry={refresh} />
      </View>
      {status === 'failed' || status === 'uncovered' ? (
        <ScrollContent refreshControl={refreshControl}>
          <MissingForecast status={status} placeName={place.name} onRetry={refresh} />
        </ScrollContent>
      ) : (
        <ComparisonTable forecast={forecast} initialDayNumber={initialDayNumber} />
      )}
    </Screen>
  );
}
