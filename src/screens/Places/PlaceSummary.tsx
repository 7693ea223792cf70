import { View } from 'react-native';

import { AgreementBars } from '../../components/AgreementBars/AgreementBars';
import { AppText } from '../../components/AppText/AppText';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Touchable } from '../../components/Touchable/Touchable';
import { WeatherSymbolImage } from '../../components/WeatherSymbolImage/WeatherSymbolImage';
import type { Place } from '../../domain/place';
import { useDeviceLocalizer, useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { usePlaceForecast } from '../../hooks/usePlaceForecast';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { describeWeather } from './describePlace';
import { styles } from './PlaceSummary.styles';
import type { RowAction } from './SwipeActions';

interface PlaceSummaryProps {
  place: Place;
  description: string;
  showsWeather: boolean;
  /** Offered to screen readers, which cannot swipe a row. */
  actions: RowAction[];
  onPress: () => void;
}

/** A place's name, region and current consensus, and its local time where that differs from the phone's. */
export function PlaceSummary({ place, description, showsWeather, actions, onPress }: PlaceSummaryProps) {
  const localizer = useLocalizer();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout();
  const now = useNow();
  const placeTime = useDeviceLocalizer(place.timeZone).formatTime(now);
  const localTime = placeTime === localizer.formatTime(now) ? '' : placeTime;
  const forecast = usePlaceForecast(place, 1);
  const [hour] = forecast.hours;

  const subtitle = [description, localTime].filter(Boolean).join(isNarrow ? '\n' : ' · ');
  const spokenParts = [
    place.name,
    description,
    localTime && localizer.translate('places.localTime', { time: localTime }),
    describeWeather(forecast, localizer),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={onPress}
      style={[styles.summary, isStacked ? styles.stacked : styles.inline]}
    >
      <View style={!isStacked && styles.titles}>
        <AppText weight="bold" numberOfLines={isStacked ? 4 : 2}>
          {place.name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="footnote" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {showsWeather && forecast.status === 'loading' && <Skeleton width={96} height={28} />}
      {showsWeather && forecast.status !== 'loading' && (
        <View style={styles.weather}>
          {hour?.consensus && !forecast.isAgreementPending && (
            <AgreementBars agreement={hour.consensus.agreement} />
          )}
          {hour?.consensus && (
            <WeatherSymbolImage symbol={hour.consensus.symbol} isDaylight={hour.isDaylight} size={44} />
          )}
          <AppText variant="title" weight="medium" align="right" style={styles.temperature}>
            {hour?.consensus ? localizer.formatDegrees(hour.consensus.tempC) : MISSING_VALUE}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
