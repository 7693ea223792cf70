import { useMemo, useState } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { DetailSection } from '../frame/DetailSection';
import { buildAuroraCharts, formatHourChance, getChanceTextColor } from './auroraCharts';
import type { AuroraData } from './useAurora';

const HOUR_COUNT = 48;
const KP_CHART_HEIGHT = 140;
const CLOUD_CHART_HEIGHT = 70;

/** Kp and cloud cover under one cursor, which starts at tonight's best hour. */
export function AuroraHours({ data: { hours: allHours, thresholds, tonight, now } }: { data: AuroraData }) {
  const localizer = useLocalizer();
  const { translate, formatDayTime, formatPercent, formatSpokenPercent } = localizer;
  const hours = useMemo(() => allHours.slice(0, HOUR_COUNT), [allHours]);
  const specs = useMemo(
    () => buildAuroraCharts(hours, floorToHour(now), thresholds, localizer),
    [hours, now, thresholds, localizer],
  );
  const [selectedTime, setSelectedTime] = useState<number>();
  const hour = hours.find(({ time }) => time === selectedTime) ?? tonight?.bestHour ?? hours[0];
  if (!hour) return null;

  const { kp, cloudPct } = hour;
  const timeLabel = hour === hours[0] ? translate('calendar.now') : capitalize(formatDayTime(hour.time, now));
  const chanceLabel = formatHourChance(hour, localizer);
  const spokenKp = String(kp ?? translate('common.noData'));
  const spokenCloud = cloudPct === null ? translate('common.noData') : formatSpokenPercent(cloudPct);
  const buildCursor = (value: number | null, spokenValue: string) => ({
    times: hours.map(({ time }) => time + HOUR_MS / 2),
    selectedIndex: hours.indexOf(hour),
    onSelect: (hourIndex: number) => setSelectedTime(hours[hourIndex]?.time),
    markers: value === null ? [] : [{ key: 'value', value }],
    spokenValue: `${timeLabel}: ${spokenValue}, ${chanceLabel}`,
  });
  const renderHeading = (title: string, value: string) => (
    <AppText variant="caption" color={colors.textSecondary}>
      {`${title} `}
      <AppText variant="caption" weight="bold">
        {value}
      </AppText>
    </AppText>
  );

  return (
    <DetailSection note={translate('aurora.chartNote', { ...thresholds })}>
      <AppText weight="bold">
        {`${timeLabel} · `}
        <AppText weight="bold" color={getChanceTextColor(hour.chance)}>
          {chanceLabel}
        </AppText>
      </AppText>
      {renderHeading(translate('aurora.kpIndex'), String(kp ?? MISSING_VALUE))}
      <TimeChart
        spec={specs.kp}
        height={KP_CHART_HEIGHT}
        spokenLabel={translate('aurora.kpIndex')}
        cursor={buildCursor(kp, spokenKp)}
      />
      {renderHeading(
        translate('aurora.cloudCover'),
        cloudPct === null ? MISSING_VALUE : formatPercent(cloudPct),
      )}
      <TimeChart
        spec={specs.cloud}
        height={CLOUD_CHART_HEIGHT}
        spokenLabel={translate('aurora.cloudCover')}
        cursor={buildCursor(cloudPct, spokenCloud)}
      />
    </DetailSection>
  );
}
