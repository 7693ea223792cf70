import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Touchable } from '../../components/Touchable/Touchable';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { describeConditions, shortenStationName } from './describeStation';
import { useStationConditions, useStationName, type NearbyStation } from './roadQueries';
import { SLIPPERINESS_APPEARANCE } from './slipperinessAppearance';
import { styles } from './StationRow.styles';

/** Loads the station's name and measurements while it is mounted. */
export function StationRow({ station, onPress }: { station: NearbyStation; onPress: () => void }) {
  const localizer = useLocalizer();
  const { translate, formatDistance, formatSpokenDistance } = localizer;
  const now = useNow();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsStackedLayout();
  const { conditions, hasFailed } = useStationConditions(station.id);
  const name = shortenStationName(useStationName(station));

  const level = conditions?.slipperiness ?? 'unknown';
  const { icon: Icon, color } = SLIPPERINESS_APPEARANCE[level];
  const isLoading = !conditions && !hasFailed;
  const estimate = translate(isLoading ? 'common.loading' : `roadWeather.slipperiness.${level}`);

  function getPhrases(isSpoken: boolean): string[] {
    if (conditions) return describeConditions(conditions, now, localizer, isSpoken);
    return hasFailed ? [translate('roadWeather.measurementsFailed')] : [];
  }

  const estimateLabel = isLoading ? (
    <Skeleton width={64} height={14} />
  ) : (
    <AppText
      variant="caption"
      weight="bold"
      color={color}
      align={isStacked ? undefined : 'right'}
      style={!isStacked && styles.estimate}
    >
      {estimate}
    </AppText>
  );

  return (
    <Touchable
      testID="road-station-row"
      aria-label={[name, formatSpokenDistance(station.distanceKm), ...getPhrases(true), estimate].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={!isNarrow && styles.iconTile}>
        <Icon size={20} color={color} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" weight="bold">
          {name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {[formatDistance(station.distanceKm), ...getPhrases(false)].join(' · ')}
        </AppText>
        {isStacked && estimateLabel}
      </View>
      {!isStacked && estimateLabel}
    </Touchable>
  );
}
