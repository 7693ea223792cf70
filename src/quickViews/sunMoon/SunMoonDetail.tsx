import Sun from 'lucide-react-native/icons/sun';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StatRow } from '../../components/StatRow/StatRow';
import { Swatch } from '../../components/Swatch/Swatch';
import { getLightDurationMs, type SunDay } from '../../domain/sun';
import { DAY_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../localization/timeFormatters';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { computeSunDayData } from './computeSunDayData';
import { DayLengthChart } from './DayLengthChart';
import { MoonSections } from './MoonSections';
import { skyColors } from './skyColors';
import { SunArc } from './SunArc';
import {
  buildDayLengthStat,
  buildTimeStat,
  describeDayLengthChange,
  describeNextSunEvent,
  describeTwilight,
} from './sunMoonText';

const TWILIGHT_LEVELS = ['civil', 'nautical', 'astronomical'] as const;

export function SunMoonDetail({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate, formatLongDate, formatNumber } = localizer;
  const now = useNow();

  function renderContent(day: SunDay) {
    const dayLength = buildDayLengthStat(day, localizer);
    const lengthChange = describeDayLengthChange(place, day, localizer);
    const nextEvent = describeNextSunEvent(place, now, localizer);
    const { start: sunrise, end: sunset } = day.periods.daylight ?? {};
    const noonStat = buildTimeStat(translate('sunMoon.solarNoon'), day.solarNoon, localizer);
    const stats =
      sunrise || sunset
        ? [
            buildTimeStat(translate('sunMoon.sunrise'), sunrise, localizer),
            noonStat,
            buildTimeStat(translate('sunMoon.sunset'), sunset, localizer),
          ]
        : [
            noonStat,
            { label: translate('sunMoon.sunHeight'), value: `${formatNumber(day.noonAltitudeDeg)}°` },
          ];

    return (
      <>
        <DetailHero
          caption={capitalize(formatLongDate(day.solarNoon))}
          value={dayLength.value}
          spokenValue={dayLength.spokenValue}
          description={lengthChange ?? nextEvent}
          picture={
            <LevelGauge fraction={getLightDurationMs(day) / DAY_MS} color={skyColors.daylight} icon={Sun} />
          }
        />
        <DetailSection note={lengthChange === null ? undefined : nextEvent}>
          <SunArc observer={place} day={day} now={now} height={120} />
          <StatRow stats={stats} />
        </DetailSection>
        <RowGroup title={translate('sunMoon.twilight')}>
          {TWILIGHT_LEVELS.map((level) => {
            const title = translate(`sunMoon.level.${level}.name`);
            const meaning = translate(`sunMoon.level.${level}.meaning`);
            const ranges = describeTwilight(day, level, localizer);
            return (
              <Row
                key={level}
                leading={<Swatch color={skyColors[level]} />}
                title={title}
                subtitle={meaning}
                value={ranges.join('\n')}
                spokenLabel={`${title}: ${ranges.join(', ')}. ${meaning}`}
              />
            );
          })}
        </RowGroup>
        <DayLengthChart observer={place} dayNumber={day.dayNumber} />
        <MoonSections observer={place} now={now} />
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={computeSunDayData(place, now)} providerIds={[]}>
      {renderContent}
    </QuickViewDetail>
  );
}
