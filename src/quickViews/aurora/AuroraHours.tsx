import { useMemo } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { useChartCursor } from '../../components/ReadoutChart/useChartCursor';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import { floorToHour } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { BAR_CENTER_MS, formatCursorTime } from '../chartParts';
import { DetailSection } from '../frame/DetailSection';
import { buildAuroraCharts, formatHourChance, getChanceTextColor } from './auroraCharts';
import type { AuroraData } from './useAurora';

const HOUR_COUNT = 48;
const KP_CHART_HEIGHT = 140;
const CLOUD_CHART_HEIGHT = 70;
const MAX_TITLE_SCALE = 1.4;

/** Kp and cloud cover under one cursor, which starts at tonight's best hour. */
export function AuroraHours({ data: { hours: allHours, thresholds, tonight, now } }: { data: AuroraData }) {
  const localizer = useLocalizer();
  const { translate, formatPercent, formatSpokenPercent } = localizer;
  const hours = useMemo(() => allHours.slice(0, HOUR_COUNT), [allHours]);
  const specs = useMemo(
    () => buildAuroraCharts(hours, floorToHour(now), thresholds, localizer),
    [hours, now, thresholds, localizer],
  );
  const { point: hour, buildCursor } = useChartCursor(hours, tonight?.bestHour ?? hours[0], BAR_CENTER_MS);
  if (!hour) return null;

  const { kp, cloudPct } = hour;
  const timeLabel = formatCursorTime(hour.time, floorToHour(now), localizer);
  const chanceLabel = formatHourChance(hour, localizer);
  const spokenKp = String(kp ?? translate('common.noData'));
  const spokenCloud = cloudPct === null ? translate('common.noData') : formatSpokenPercent(cloudPct);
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
      <AppText weight="bold" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {`${timeLabel} · `}
        <AppText
          weight="bold"
          color={getChanceTextColor(hour.chance)}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {chanceLabel}
        </AppText>
      </AppText>
      {renderHeading(translate('aurora.kpIndex'), String(kp ?? MISSING_VALUE))}
      <TimeChart
        spec={specs.kp}
        height={KP_CHART_HEIGHT}
        spokenLabel={translate('aurora.kpIndex')}
        cursor={buildCursor(kp, `${timeLabel}: ${spokenKp}, ${chanceLabel}`)}
      />
      {renderHeading(
        translate('aurora.cloudCover'),
        cloudPct === null ? MISSING_VALUE : formatPercent(cloudPct),
      )}
      <TimeChart
        spec={specs.cloud}
        height={CLOUD_CHART_HEIGHT}
        spokenLabel={translate('aurora.cloudCover')}
        cursor={buildCursor(cloudPct, `${timeLabel}: ${spokenCloud}, ${chanceLabel}`)}
      />
    </DetailSection>
  );
}
