import { memo } from 'react';
import { View } from 'react-native';

import type { ForecastHour, SourceId } from '../../domain/forecast';
import { getLocalTime } from '../../domain/time';
import { isWet } from '../../domain/weatherSymbol';
import { useLocalizer } from '../../hooks/useLocalizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { WeatherSymbolImage } from '../WeatherSymbolImage/WeatherSymbolImage';
import { describeHour } from './describeHour';
import { SourceDeviations } from './SourceDeviations';
import { styles } from './HourPill.styles';

interface HourPillProps {
  hour: ForecastHour;
  currentHourTime: number;
  enabledSourceIds: readonly SourceId[];
  isAgreementPending: boolean;
  width: number;
  height: number;
}

export const HourPill = memo(function HourPill({
  hour,
  currentHourTime,
  enabledSourceIds,
  isAgreementPending,
  width,
  height,
}: HourPillProps) {
  const localizer = useLocalizer();
  const { translate, formatHourLabel, formatDayLabel, formatDegrees, formatPrecipitation, timeZone } =
    localizer;
  const { time, consensus, isDaylight } = hour;
  const isCurrent = time === currentHourTime;
  const startsDay = !isCurrent && getLocalTime(time, timeZone).hour === 0;
  const isEmphasized = isCurrent || startsDay;
  const label = isCurrent
    ? translate('calendar.now')
    : startsDay
      ? formatDayLabel(time, currentHourTime)
      : formatHourLabel(time);

  return (
    <Card
      accessible
      aria-label={describeHour(hour, currentHourTime, isAgreementPending, localizer)}
      variant={isCurrent ? 'main' : 'surface'}
      style={[styles.pill, startsDay && styles.dayStart, { width, height }]}
    >
      <AppText
        variant="caption"
        numberOfLines={1}
        weight={isEmphasized ? 'bold' : 'regular'}
        color={isEmphasized ? colors.text : colors.textSecondary}
      >
        {label}
      </AppText>
      <View style={styles.symbol}>
        {consensus && <WeatherSymbolImage symbol={consensus.symbol} isDaylight={isDaylight} size={36} />}
      </View>
      <AppText variant="heading">{consensus ? formatDegrees(consensus.tempC) : MISSING_VALUE}</AppText>
      <SourceDeviations hour={hour} enabledSourceIds={enabledSourceIds} />
      <AppText
        variant="micro"
        weight="medium"
        numberOfLines={1}
        color={isCurrent ? colors.textOnGradient : colors.precipitation}
      >
        {consensus && isWet(consensus.precipMm) && formatPrecipitation(consensus.precipMm)}
      </AppText>
    </Card>
  );
});
