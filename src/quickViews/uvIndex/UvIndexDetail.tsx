import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { AirQualityForecast } from '../../domain/airQuality';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../localization/timeFormatters';
import { AIR_QUALITY_PROVIDER_IDS, useAirQuality } from '../airQuality/useAirQuality';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { buildUvChart } from './uvChart';
import {
  buildUvOutlook,
  describeUvOutlook,
  formatProtection,
  getUvCategory,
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
  const subtitle = `${translate(`uvIndex.category.${category.id}`)} · ${formatProtection(day, localizer)}`;
  return (
    <Row
      title={title}
      subtitle={subtitle}
      value={value}
      valueColor={category.color}
      spokenLabel={`${title}: ${value}. ${subtitle}`}
    />
  );
}

function UvSections({ outlook }: { outlook: UvOutlook }) {
  const { current, today, days } = outlook;
  const localizer = useLocalizer();
  const { translate, formatNumber, formatDayLabel, formatDayTime } = localizer;
  const [selectedTime, setSelectedTime] = useState<number>();
  const day =
    days.find(({ start, end }) => selectedTime && selectedTime >= start && selectedTime < end) ?? today;
  const spec = useMemo(() => buildUvChart(day, current.time, localizer, 'detail'), [day, current, localizer]);

  const stops = day.samples.filter((sample) => sample === current || sample.time % HOUR_MS === 0);
  const sample = stops.find(({ time }) => time === selectedTime) ?? (day === today ? current : day.peak);
  const category = getUvCategory(sample.uvIndex);
  const categoryLabel = translate(`uvIndex.category.${category.id}`);
  const timeLabel =
    sample === current ? translate('calendar.now') : capitalize(formatDayTime(sample.time, current.time));
  return (
    <>
      <DetailHero
        caption={timeLabel}
        value={formatNumber(sample.uvIndex)}
        description={categoryLabel}
        picture={
          <LevelGauge fraction={sample.uvIndex / FULL_GAUGE_UV_INDEX} color={category.color} icon={Sun} />
        }
      />
      <DetailSection note={translate('uvIndex.chartNote')}>
        <SegmentedControl
          label={translate('uvIndex.dayLabel')}
          options={days.map((option) => ({
            value: option,
            label: formatDayLabel(option.start, current.time),
          }))}
          selectedValue={day}
          onSelect={(option) => setSelectedTime(option === today ? undefined : option.peak.time)}
        />
        <TimeChart
          spec={spec}
          height={CHART_HEIGHT}
          spokenLabel={translate('uvIndex.chartLabel')}
          cursor={{
            times: stops.map(({ time }) => time),
            selectedIndex: Math.max(0, stops.indexOf(sample)),
            onSelect: (stopIndex) => setSelectedTime(stops[stopIndex]?.time),
            markers: [{ key: 'uvIndex', value: sample.uvIndex }],
            spokenValue: `${timeLabel}: ${formatNumber(sample.uvIndex)}, ${categoryLabel}`,
          }}
        />
      </DetailSection>
      <DetailSection
        title={translate('uvIndex.adviceTitle')}
        note={translate(`uvIndex.advice.${category.id}`)}
      >
        <UvScale uvIndex={sample.uvIndex} />
      </DetailSection>
      <RowGroup title={translate('uvIndex.dailyPeaks')} note={describeUvOutlook(outlook, localizer)}>
        {days.map((rowDay) => (
          <UvDayRow key={rowDay.start} day={rowDay} now={current.time} />
        ))}
      </RowGroup>
    </>
  );
}

function UvForecast({ forecast, timeZone }: { forecast: AirQualityForecast; timeZone: string }) {
  const { translate } = useLocalizer();
  const now = useNow(UV_SAMPLE_STEP_MS);
  const outlook = useMemo(() => buildUvOutlook(forecast, now, timeZone), [forecast, now, timeZone]);
  if (!outlook) {
    return (
      <DetailSection>
        <StateMessage icon={Sun} message={translate('uvIndex.noCurrentData')} />
      </DetailSection>
    );
  }
  return <UvSections outlook={outlook} />;
}

export function UvIndexDetail({ place }: QuickViewProps) {
  const remoteData = useAirQuality(place);
  return (
    <QuickViewDetail remoteData={remoteData} providerIds={AIR_QUALITY_PROVIDER_IDS}>
      {(forecast) => <UvForecast forecast={forecast} timeZone={place.timeZone} />}
    </QuickViewDetail>
  );
}
