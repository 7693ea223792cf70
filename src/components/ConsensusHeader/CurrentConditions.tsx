import { View } from 'react-native';

import { computeFeelsLikeC } from '../../domain/feelsLike';
import type { ConsensusPoint, DayConsensus } from '../../domain/forecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Skeleton } from '../Skeleton/Skeleton';
import { WeatherSymbolImage } from '../WeatherSymbolImage/WeatherSymbolImage';
import { styles } from './CurrentConditions.styles';

interface CurrentConditionsProps {
  consensus: ConsensusPoint;
  today: DayConsensus;
  isDaylight: boolean;
}

export function CurrentConditions({ consensus, today, isDaylight }: CurrentConditionsProps) {
  const { translate, formatDegrees, formatSpokenDegrees } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsStackedLayout();
  const condition = translate(`weather.symbol.${consensus.symbol}`);

  function listDetails(format: (tempC: number) => string): string[] {
    const feelsLike = translate('card.feelsLike', { value: format(computeFeelsLikeC(consensus)) });
    const [high, low] = [format(today.maxC), format(today.minC)];
    // Late in the evening the rest of the day has no range to give.
    if (high === low) return [feelsLike];
    return [feelsLike, translate('card.high', { value: high }), translate('card.low', { value: low })];
  }

  const spokenParts = [
    formatSpokenDegrees(consensus.tempC, 1),
    condition,
    ...listDetails(formatSpokenDegrees),
  ];
  return (
    <View accessible aria-label={`${translate('weather.consensus')}: ${spokenParts.join(', ')}`}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant={isNarrow ? 'hero' : 'display'} style={styles.temperature}>
            {formatDegrees(consensus.tempC, 1)}
          </AppText>
          <AppText variant="heading">{condition}</AppText>
        </View>
        <View style={styles.symbol}>
          <WeatherSymbolImage
            symbol={consensus.symbol}
            isDaylight={isDaylight}
            size={isStacked ? 72 : isNarrow ? 96 : 120}
          />
        </View>
      </View>
      <AppText variant="caption" color={colors.textOnGradient}>
        {listDetails(formatDegrees).join(' · ')}
      </AppText>
    </View>
  );
}

export function CurrentConditionsSkeleton() {
  const { translate } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible aria-label={translate('common.loading')} style={styles.skeleton}>
      <Skeleton width={150} height={isNarrow ? 44 : 60} />
      <Skeleton width={120} height={18} />
      <Skeleton width={200} height={14} />
    </View>
  );
}
