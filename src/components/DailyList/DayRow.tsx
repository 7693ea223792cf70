import { View } from 'react-native';

import type { ForecastDay } from '../../domain/forecast';
import type { PlaceForecast } from '../../domain/placeForecast';
import { isWet } from '../../domain/weatherSymbol';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsNarrowLayout, useIsStackedLayout, useTextScale } from '../../hooks/useScaledWidth';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { AgreementBars } from '../AgreementBars/AgreementBars';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { WeatherSymbolImage } from '../WeatherSymbolImage/WeatherSymbolImage';
import { describeDay } from './describeDay';
import { RangeBars } from './RangeBars';
import { styles } from './DayRow.styles';

const DAY_LABEL_WIDTH = 52;
const PRECIPITATION_WIDTH = 42;
const TEMPERATURE_WIDTH = 35;

interface DayRowProps {
  day: ForecastDay;
  forecast: PlaceForecast;
  scaleMinC: number;
  scaleMaxC: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function DayRow({ day, forecast, scaleMinC, scaleMaxC, isExpanded, onPress }: DayRowProps) {
  const localizer = useLocalizer();
  const { formatDayLabel, formatDegrees, formatPrecipitation } = localizer;
  const textScale = useTextScale();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout() && !isStacked;
  const { consensus } = day;
  const temperatureStyle = { minWidth: TEMPERATURE_WIDTH * textScale };
  // A polar night has no sun to draw.
  const hasDaylight = day.hours.some((hour) => hour.isDaylight);
  const precipitation = consensus && isWet(consensus.precipMm) && (
    <AppText variant="micro" weight="medium" color={colors.precipitation} numberOfLines={1}>
      {formatPrecipitation(consensus.precipMm)}
    </AppText>
  );

  return (
    <Touchable
      aria-label={describeDay(day, forecast.isAgreementPending, localizer)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={styles.group}>
        <View style={{ minWidth: DAY_LABEL_WIDTH * textScale }}>
          <AppText variant="label">{formatDayLabel(day.time, forecast.hours[0]?.time ?? day.time)}</AppText>
          {isNarrow && precipitation}
        </View>
        <View style={styles.symbol}>
          {consensus && <WeatherSymbolImage symbol={consensus.symbol} isDaylight={hasDaylight} size={34} />}
        </View>
        {!isNarrow && <View style={{ minWidth: PRECIPITATION_WIDTH * textScale }}>{precipitation}</View>}
      </View>
      <View style={[styles.group, styles.range]}>
        <AppText
          variant="label"
          weight="regular"
          color={colors.textSecondary}
          align="right"
          style={temperatureStyle}
        >
          {consensus ? formatDegrees(consensus.minC) : MISSING_VALUE}
        </AppText>
        <RangeBars
          day={day}
          enabledSourceIds={forecast.enabledSourceIds}
          scaleMinC={scaleMinC}
          scaleMaxC={scaleMaxC}
        />
        <AppText variant="label" weight="bold" style={temperatureStyle}>
          {consensus ? formatDegrees(consensus.maxC) : MISSING_VALUE}
        </AppText>
        <View style={styles.agreement}>
          {consensus && !forecast.isAgreementPending && <AgreementBars agreement={consensus.agreement} />}
        </View>
      </View>
    </Touchable>
  );
}
