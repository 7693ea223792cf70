import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { ReadoutChart, type Readout } from '../../components/ReadoutChart/ReadoutChart';
import { convertTemperature } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptySection } from '../stations/EmptySection';
import { buildTemperatureStat, getTemperatureGauge } from '../temperatureChart';
import { describeOutlook, describeRange, type Outlook, type OutlookDay } from './outlook';
import { buildOutlookSpec } from './outlookChart';
import { useOutlook } from './useOutlook';
import { WeekRows } from './WeekRows';

const TREND_ICONS = { warming: TrendingUp, cooling: TrendingDown, steady: MoveRight };

function OutlookSections({ outlook }: { outlook: Outlook }) {
  const localizer = useLocalizer();
  const { translate, units, formatLongDate, formatDegrees, formatPercent, formatSpokenPercent } = localizer;
  const spec = useMemo(() => buildOutlookSpec(outlook, 5, localizer), [outlook, localizer]);
  const { headline, sentence, spokenChart } = describeOutlook(outlook, localizer);
  const hasFreezingLine = spec.layers.some((layer) => layer.kind === 'rule');

  function getReadout(day: OutlookDay): Readout {
    const freezingStat = {
      label: translate('longRange.freezing', { temperature: formatDegrees(0) }),
      value: formatPercent(day.freezingPct),
      spokenValue: formatSpokenPercent(day.freezingPct),
      color: colors.precipitation,
    };
    return {
      title: capitalize(formatLongDate(day.time)),
      stats: [
        buildTemperatureStat(translate('longRange.median'), day.medianC, localizer),
        { label: translate('longRange.range'), ...describeRange(day, localizer) },
        ...(hasFreezingLine ? [freezingStat] : []),
      ],
      markerValue: convertTemperature(day.medianC, units.temperature),
    };
  }

  return (
    <>
      <DetailHero
        caption={translate('longRange.caption')}
        value={headline}
        description={sentence}
        picture={
          <LevelGauge {...getTemperatureGauge(outlook.lastWeek.medianC)} icon={TREND_ICONS[outlook.trend]} />
        }
      />
      <DetailSection
        title={translate('longRange.chartTitle', {
          unit: translate(`units.temperature.${units.temperature}`),
        })}
        note={
          translate('longRange.chartNote') +
          (hasFreezingLine ? ` ${translate('longRange.freezingNote')}` : '')
        }
      >
        <ReadoutChart spec={spec} points={outlook.days} getReadout={getReadout} spokenLabel={spokenChart} />
      </DetailSection>
      <WeekRows weeks={outlook.weeks} />
    </>
  );
}

export function LongRangeDetail({ place }: QuickViewProps) {
  const { translate } = useLocalizer();
  const { remoteData, outlook } = useOutlook(place);
  return (
    <QuickViewDetail remoteData={remoteData} providerIds={['openmeteo']}>
      {() =>
        outlook ? (
          <OutlookSections outlook={outlook} />
        ) : (
          <EmptySection title={translate('longRange.caption')} message={translate('longRange.empty')} />
        )
      }
    </QuickViewDetail>
  );
}
