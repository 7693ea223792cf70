import { View } from 'react-native';

import type { PlaceForecast } from '../../domain/placeForecast';
import type { SourceState } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsNarrowLayout } from '../../hooks/useScaledWidth';
import { formatAgreement } from '../../localization/formatAgreement';
import { colors, radius } from '../../styles/tokens';
import { AgreementBadge } from '../AgreementBadge/AgreementBadge';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Skeleton } from '../Skeleton/Skeleton';
import { SourceTiles, type SourceValue } from '../SourceTiles/SourceTiles';
import { CurrentConditions, CurrentConditionsSkeleton } from './CurrentConditions';
import { describeAgreement } from './describeAgreement';
import { UpdateTime } from './UpdateTime';
import { styles } from './ConsensusHeader.styles';

interface ConsensusHeaderProps {
  forecast: PlaceForecast;
  onCompare: () => void;
}

export function ConsensusHeader({ forecast, onCompare }: ConsensusHeaderProps) {
  const localizer = useLocalizer();
  const { translate, formatDegrees, formatSpokenDegrees, formatDayTime } = localizer;
  const isNarrow = useIsNarrowLayout();
  const [hour] = forecast.hours;
  const today = forecast.days[0]?.consensus;
  const isLoading = forecast.status === 'loading';
  // When every source is stale, the update time and the banner say so once.
  const hasCurrentSource = forecast.sources.some((source) => source.status === 'ok');

  function getSourceValue({ id, status, fetchedAt }: SourceState): SourceValue | undefined {
    const point = hour?.points[id];
    if (!point) return undefined;
    const age =
      status === 'stale' && hasCurrentSource && fetchedAt !== null
        ? translate('card.sourceAge', { time: formatDayTime(fetchedAt, point.time) })
        : undefined;
    return {
      value: formatDegrees(point.tempC, 1),
      detail: age,
      spokenValue: [formatSpokenDegrees(point.tempC, 1), age].filter(Boolean).join(', '),
    };
  }

  return (
    <Card variant="main" style={styles.card}>
      <View style={styles.statusRow}>
        {(isLoading || forecast.isAgreementPending) && (
          <Skeleton width={isNarrow ? 96 : 140} height={30} borderRadius={radius.full} />
        )}
        {hour?.consensus && !forecast.isAgreementPending && (
          <AgreementBadge
            agreement={hour.consensus.agreement}
            label={formatAgreement(hour.consensus, translate)}
          />
        )}
        {forecast.updatedAt !== null && <UpdateTime updatedAt={forecast.updatedAt} />}
      </View>
      {isLoading && <CurrentConditionsSkeleton />}
      {hour?.consensus && today && (
        <CurrentConditions consensus={hour.consensus} today={today} isDaylight={hour.isDaylight} />
      )}
      <View style={styles.sources}>
        <SourceTiles
          sources={forecast.sources}
          getValue={getSourceValue}
          valueVariant="heading"
          backgroundColor={colors.inset}
          onPress={onCompare}
        />
      </View>
      <View style={styles.sentence}>
        {isLoading ? (
          <Skeleton width="85%" height={14} />
        ) : (
          <AppText variant="caption" weight="medium">
            {describeAgreement(forecast, localizer)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
