import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { StatRow, type Stat } from '../../components/StatRow/StatRow';
import { isRoadDataOld, type RoadConditions } from '../../domain/roadWeather';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { LoadFailure } from '../../quickViews/frame/LoadFailure';
import { StaleNotice } from '../../quickViews/frame/StaleNotice';
import { colors } from '../../styles/tokens';
import { RoadCredit } from './RoadCredit';
import { useStationConditions, useStationName, type NearbyStation } from './roadQueries';
import { Sheet } from './Sheet';
import { SLIPPERINESS_APPEARANCE } from './slipperinessAppearance';
import { StationCamera } from './StationCamera';
import { styles } from './StationSheet.styles';

const PANEL_HEIGHT = 166;

function ConditionsPanel({ conditions }: { conditions: RoadConditions }) {
  const { translate, formatDayTime, formatDegrees, formatSpokenDegrees, formatNumber } = useLocalizer();
  const now = useNow();
  const { measuredAt, roadTempC, airTempC, surfaceState, friction } = conditions;
  const level = conditions.slipperiness ?? 'unknown';
  const { icon: Icon, color } = SLIPPERINESS_APPEARANCE[level];
  const missingValue = { value: MISSING_VALUE, spokenValue: translate('common.noData') };

  function formatTemperature(tempC: number | null) {
    if (tempC === null) return missingValue;
    return { value: formatDegrees(tempC, 1), spokenValue: formatSpokenDegrees(tempC, 1) };
  }

  const stats: Stat[] = [
    { label: translate('roadWeather.sheet.road'), ...formatTemperature(roadTempC) },
    { label: translate('roadWeather.sheet.air'), ...formatTemperature(airTempC) },
    {
      label: translate('roadWeather.sheet.surface'),
      ...(surfaceState ? { value: translate(`roadWeather.surface.${surfaceState}`) } : missingValue),
    },
  ];
  const advice =
    measuredAt !== null && isRoadDataOld(measuredAt, now)
      ? translate('roadWeather.sheet.old', { time: formatDayTime(measuredAt, now) })
      : translate(`roadWeather.advice.${level}`);
  const frictionNote =
    friction === null
      ? ''
      : ` · ${translate('roadWeather.sheet.friction', { value: formatNumber(friction, 2) })}`;

  return (
    <View style={styles.panel}>
      <View accessible style={styles.estimate}>
        <View style={[styles.iconDisc, { backgroundColor: color }]}>
          <Icon size={22} color={colors.textInverse} />
        </View>
        <View style={styles.texts}>
          <AppText variant="footnote" color={colors.textSecondary}>
            {translate('roadWeather.sheet.estimate') + frictionNote}
          </AppText>
          <AppText variant="title" color={color}>
            {translate(`roadWeather.slipperiness.${level}`)}
          </AppText>
          <AppText variant="caption">{advice}</AppText>
        </View>
      </View>
      <View style={styles.divider} />
      <StatRow stats={stats} />
    </View>
  );
}

export function StationSheet({ station, onClose }: { station: NearbyStation; onClose: () => void }) {
  const { translate, formatDistance, formatDayTime } = useLocalizer();
  const now = useNow();
  const name = useStationName(station);
  const { conditions, hasFailed, retry } = useStationConditions(station.id);
  const measuredAt = conditions?.measuredAt ?? null;

  const subtitleParts = [
    translate('roadWeather.sheet.distance', { distance: formatDistance(station.distanceKm) }),
  ];
  if (measuredAt !== null) {
    subtitleParts.push(translate('roadWeather.sheet.measured', { time: formatDayTime(measuredAt, now) }));
  }

  return (
    <Sheet title={name} subtitle={subtitleParts.join(' · ')} onClose={onClose}>
      {hasFailed && measuredAt !== null && <StaleNotice fetchedAt={measuredAt} onRetry={retry} />}
      {conditions && <ConditionsPanel conditions={conditions} />}
      {!conditions && hasFailed && (
        <View style={styles.panel}>
          <LoadFailure message={translate('roadWeather.sheet.failed')} onRetry={retry} />
        </View>
      )}
      {!conditions && !hasFailed && (
        <View accessible aria-label={translate('common.loading')}>
          <Skeleton height={PANEL_HEIGHT} />
        </View>
      )}
      <StationCamera station={station} />
      <RoadCredit />
    </Sheet>
  );
}
