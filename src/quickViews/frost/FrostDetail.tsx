import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo } from 'react';

import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { summarizeFrostNights, type GroundTemperature } from '../../domain/frost';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { DetailHero } from '../frame/DetailHero';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { describeFrost, describeNight, RISK_COLORS } from './frostText';
import { GroundTemperatureChart } from './GroundTemperatureChart';
import { useGroundTemperatures } from './useGroundTemperatures';

const NIGHT_COUNT = 7;

function FrostSections({ temperatures }: { temperatures: readonly GroundTemperature[] }) {
  const localizer = useLocalizer();
  const { translate, formatTime, timeZone } = localizer;
  const now = useNow();
  const nights = useMemo(
    () => summarizeFrostNights(temperatures, timeZone, now, NIGHT_COUNT),
    [temperatures, timeZone, now],
  );
  if (nights.every((night) => night.risk === 'unknown'))
    return <StateMessage icon={Snowflake} message={translate('frost.empty')} />;

  const summary = describeFrost(nights, now, localizer);
  const RiskIcon = summary.risk === 'unlikely' ? Sprout : Snowflake;
  return (
    <>
      <DetailHero
        caption={translate('frost.caption', { count: NIGHT_COUNT })}
        value={summary.headline}
        description={summary.sentence}
        picture={<RiskIcon size={48} color={colors.textOnGradient} strokeWidth={1.5} />}
      />
      <GroundTemperatureChart temperatures={temperatures} nights={nights} now={now} />
      <RowGroup title={translate('frost.nights')} note={translate('frost.nightsNote')}>
        {nights.map((night) => {
          const { lowest, name, risk, value, spokenLabel } = describeNight(night, 1, now, localizer);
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
