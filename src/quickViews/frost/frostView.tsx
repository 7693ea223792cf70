import Snowflake from 'lucide-react-native/icons/snowflake';

import { ColumnChart, type Column } from '../../components/ColumnChart/ColumnChart';
import { summarizeFrostNights, type FrostNight, type GroundTemperature } from '../../domain/frost';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../localization/timeFormatters';
import { CARD_PICTURE_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { FrostDetail } from './FrostDetail';
import { describeFrost, describeNight, formatNight, RISK_COLORS, SUMMARY_NIGHT_COUNT } from './frostText';
import { useGroundTemperatures } from './useGroundTemperatures';

/** The column labels take the rest. */
const BAR_AREA_HEIGHT = CARD_PICTURE_HEIGHT - 24;

function FrostCard({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const now = useNow();
  const remoteData = useGroundTemperatures(place);

  /** `value` stays in °C, so that the bars start at the freezing point in both units. */
  function buildColumn(night: FrostNight): Column {
    const { lowest, value, spokenLabel } = describeNight(night, now, localizer);
    return {
      key: night.dayNumber,
      label: capitalize(formatNight(night, 'column', now, localizer)),
      value: lowest?.tempC ?? null,
      valueLabel: value,
      color: RISK_COLORS[night.risk],
      spokenLabel,
    };
  }

  function getContent(temperatures: GroundTemperature[]): CardContent {
    const nights = summarizeFrostNights(temperatures, place.timeZone, now, SUMMARY_NIGHT_COUNT);
    if (nights.every((night) => night.risk === 'unknown'))
      return { emptyMessage: localizer.translate('frost.empty') };
    const { risk, headline, sentence } = describeFrost(nights, now, localizer);
    return {
      headline,
      headlineColor: RISK_COLORS[risk],
      sentence,
      picture: <ColumnChart columns={nights.map(buildColumn)} height={BAR_AREA_HEIGHT} />,
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={['openmeteo']} />;
}

export const frostView: QuickView = {
  id: 'frost',
  icon: Snowflake,
  region: 'worldwide',
  Card: FrostCard,
  Detail: FrostDetail,
};
