import { router } from 'expo-router';
import { Fragment, memo, type ReactNode } from 'react';

import { ConsensusHeader } from '../../components/ConsensusHeader/ConsensusHeader';
import { DailyList } from '../../components/DailyList/DailyList';
import { ForecastBanner } from '../../components/ForecastNotice/ForecastBanner';
import { MissingForecast } from '../../components/ForecastNotice/MissingForecast';
import { HourlyStrip } from '../../components/HourlyStrip/HourlyStrip';
import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SOURCE_IDS } from '../../domain/forecast';
import type { Place } from '../../domain/place';
import type { SectionId } from '../../domain/settings';
import { usePlaceForecast } from '../../hooks/usePlaceForecast';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { QuickViewSection } from '../../quickViews/QuickViewSection';
import { useSettingsStore } from '../../store/settingsStore';
import { RoadWeatherSection } from '../RoadWeather/RoadWeatherSection';

/** Memoized, so that a swipe does not render the cards beside it again. */
export const PlaceCard = memo(function PlaceCard({ place }: { place: Place }) {
  const forecast = usePlaceForecast(place);
  const { refreshControl, refresh } = usePullToRefresh(place);
  const sectionOrder = useSettingsStore((settings) => settings.sectionOrder);
  const hiddenSections = useSettingsStore((settings) => settings.hiddenSections);

  const openTable = () => router.navigate(`/place/${place.id}/compare`);
  const openTableAtDay = (dayNumber: number) =>
    router.navigate(`/place/${place.id}/compare?day=${dayNumber}`);
  const sections: Record<SectionId, ReactNode> = {
    quickView: <QuickViewSection place={place} forecast={forecast} />,
    hourly: <HourlyStrip forecast={forecast} onCompare={openTable} />,
    daily: <DailyList forecast={forecast} onCompare={openTableAtDay} />,
    roadWeather: <RoadWeatherSection place={place} />,
  };

  return (
    <ScrollContent testID="place-card" refreshControl={refreshControl}>
      {forecast.status === 'failed' || forecast.status === 'uncovered' ? (
        <MissingForecast status={forecast.status} placeName={place.name} onRetry={refresh} />
      ) : (
        <>
          <ForecastBanner forecast={forecast} onRetry={refresh} />
          <ConsensusHeader forecast={forecast} onCompare={openTable} />
          {sectionOrder
            .filter((sectionId) => !hiddenSections.includes(sectionId))
            .map((sectionId) => (
              <Fragment key={sectionId}>{sections[sectionId]}</Fragment>
            ))}
          <ProviderCredit providerIds={SOURCE_IDS} />
        </>
      )}
    </ScrollContent>
  );
});
