import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { summarizeFrostNights, type GroundTemperature } from '../../domain/frost';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { DetailHero } from '../frame/DetailHero';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptySection } from '../stations/EmptySection';
import { describeFrost, describeNight, RISK_COLORS, SUMMARY_NIGHT_COUNT } from './frostText';
import { GroundTemperatureChart } from './GroundTemperatureChart';
import { useGroundTemperatures } from './useGroundTemperatures';

const NIGHT_COUNT = 7;
const GAUGE_FRACTIONS = { unknown: 0, unlikely: 0.15, possible: 0.5, likely: 1 };

function FrostSections({ temperatures }: { temperatures: readonly GroundTemperature[] }) {
  const localizer = useLocalizer();
  const { translate, formatTime, timeZone } = localizer;
  const now = useNow();
  const nights = useMemo(
    () => summarizeFrostNights(temperatures, timeZone, now, NIGHT_COUNT),
    [temperatures, timeZone, now],
  );
  if (nights.every((night) => night.risk === 'unknown'))
    return <EmptySection title={translate('frost.nights')} message={translate('frost.empty')} />;

  const summary = describeFrost(nights.slice(0, SUMMARY_NIGHT_COUNT), now, localizer);
  return (
    <>
      <DetailHero
        caption={translate('frost.caption', { count: SUMMARY_NIGHT_COUNT })}
        value={summary.headline}
        description={summary.sentence}
        picture={
          <LevelGauge
            fraction={GAUGE_FRACTIONS[summary.risk]}
            color={RISK_COLORS[summary.risk]}
            icon={summary.risk === 'unlikely' ? Sprout : Snowflake}
          />
        }
      />
      <GroundTemperatureChart temperatures={temperatures} nights={nights} now={now} />
      <RowGroup title={translate('frost.nights')} note={translate('frost.nightsNote')}>
        {nights.map((night) => {
          const { lowest, name, risk, value, spokenLabel } = describeNight(night, now, localizer);
          return (
            <Row
              key={night.dayNumber}
              title={name}
              subtitle={lowest ? translate('frost.coldestAt', { risk, time: formatTime(lowest.time) }) : risk}
              value={value}
              valueColor={RISK_COLORS[night.risk]}
              spokenLabel={spokenLabel}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export function FrostDetail({ place }: QuickViewProps) {
  return (
    <QuickViewDetail remoteData={useGroundTemperatures(place)} providerIds={['openmeteo']}>
      {(temperatures) => <FrostSections temperatures={temperatures} />}
    </QuickViewDetail>
  );
}
