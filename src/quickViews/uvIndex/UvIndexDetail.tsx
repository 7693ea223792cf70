import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { useChartCursor } from '../../components/ReadoutChart/useChartCursor';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { AirQualityForecast } from '../../domain/airQuality';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../localization/timeFormatters';
import { AIR_QUALITY_PROVIDER_IDS, useAirQuality } from '../airQuality/useAirQuality';
import { formatCursorTime } from '../chartParts';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptySection } from '../stations/EmptySection';
import { buildUvChart } from './uvChart';
import {
  buildUvOutlook,
  formatProtection,
  getUvCategory,
  hasUv,
  UV_SAMPLE_STEP_MS,
  type UvDay,
  type UvOutlook,
} from './uvDays';
import { UvScale } from './UvScale';

const CHART_HEIGHT = 170;
const FULL_GAUGE_UV_INDEX = 11;

function UvDayRow({ day, now }: { day: UvDay; now: number }) {
  const localizer = useLocalizer();
  const { translate, formatNumber, formatWeekday } = localizer;
  const category = getUvCategory(day.peak.uvIndex);
  const title = day.start <= now ? translate('calendar.today') : capitalize(formatWeekday(day.start, 'long'));
  const value = `UV ${formatNumber(day.peak.uvIndex)}`;
  const subtitle = formatProtection(day, localizer);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      value={value}
      valueColor={category.color}
      spokenLabel={`${title}: ${value}, ${translate(`uvIndex.category.${category.id}`)}. ${subtitle}`}
    />
  );
}

function UvSections({ outlook: { current, today, days } }: { outlook: UvOutlook }) {
  const localizer = useLocalizer();
  const { translate, formatNumber, formatDayLabel } = localizer;
  const [selectedDayStart, setSelectedDayStart] = useState<number>();
  const day = days.find(({ start }) => start === selectedDayStart) ?? today;
  const spec = useMemo(() => buildUvChart(day, current.time, localizer, 'detail'), [day, current, localizer]);

  const defaultSample = day === today ? current : day.peak;
  const stops = day.samples.filter((stop) => stop === defaultSample || stop.time % HOUR_MS === 0);
  const { point: sample, buildCursor } = useChartCursor(stops, defaultSample);
  const category = getUvCategory(sample.uvIndex);
  const categoryLabel = translate(`uvIndex.category.${category.id}`);
  const timeLabel = formatCursorTime(sample.time, current.time, localizer);
  return (
    <>
      <DetailHero
        caption={timeLabel}
        value={formatNumber(sample.uvIndex)}
        description={[categoryLabel, formatProtection(day, localizer)]}
        picture={
          <LevelGauge fraction={sample.uvIndex / FULL_GAUGE_UV_INDEX} color={category.color} icon={Sun} />
        }
      />
      {days.some(({ peak }) => hasUv(peak)) && (
        <DetailSection note={translate('uvIndex.chartNote')}>
          <SegmentedControl
            label={translate('uvIndex.dayLabel')}
            options={days.map((option) => ({
              value: option,
              label: formatDayLabel(option.start, current.time),
            }))}
            selectedValue={day}
            onSelect={(option) => setSelectedDayStart(option.start)}
          />
          <TimeChart
            spec={spec}
            height={CHART_HEIGHT}
            spokenLabel={translate('uvIndex.chartLabel')}
            cursor={buildCursor(
              sample.uvIndex,
              `${timeLabel}: ${formatNumber(sample.uvIndex)}, ${categoryLabel}`,
            )}
          />
        </DetailSection>
      )}
      <DetailSection
        title={translate('uvIndex.adviceTitle')}
        note={translate(`uvIndex.advice.${category.id}`)}
      >
        <UvScale uvIndex={sample.uvIndex} />
      </DetailSection>
      <RowGroup title={translate('uvIndex.dailyPeaks')}>
        {days.map((rowDay) => (
          <UvDayRow key={rowDay.start} day={rowDay} now={current.time} />
        ))}
      </RowGroup>
    </>
  );
}

function UvForecast({ forecast }: { forecast: AirQualityForecast }) {
  const { translate, timeZone } = useLocalizer();
  const now = useNow(UV_SAMPLE_STEP_MS);
  const outlook = useMemo(() => buildUvOutlook(forecast, now, timeZone), [forecast, now, timeZone]);
  return outlook ? (
    <UvSections outlook={outlook} />
  ) : (
    <EmptySection title={translate('uvIndex.chartLabel')} message={translate('uvIndex.noCurrentData')} />
  );
}

export function UvIndexDetail({ place }: QuickViewProps) {
  return (
    <QuickViewDetail remoteData={useAirQuality(place)} providerIds={AIR_QUALITY_PROVIDER_IDS}>
      {(forecast) => <UvForecast forecast={forecast} />}
    </QuickViewDetail>
  );
}
