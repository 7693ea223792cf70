import { LevelScale } from '../../components/LevelScale/LevelScale';
import type { Stat } from '../../components/StatRow/StatRow';
import { useLocalizer } from '../../hooks/useLocalizer';
import { INDEX_PER_LEVEL, LEVEL_COLORS, type AirQualityHour } from './airQualityHours';

/** Six labels do not fit on a phone, so the last segment stands for both of the worst levels. */
export function AirQualityScale({ hour: { index, level }, stats }: { hour: AirQualityHour; stats?: Stat[] }) {
  const { translate, formatNumber } = useLocalizer();
  const worstLevel = level === 'extremelyPoor' ? level : 'veryPoor';
  return (
    <LevelScale
      segments={(['good', 'fair', 'moderate', 'poor', worstLevel] as const).map((segmentLevel) => ({
        label: translate(`airQuality.level.${segmentLevel}`),
        color: LEVEL_COLORS[segmentLevel],
      }))}
      // The offset keeps a boundary value inside the better level's segment.
      position={(Math.round(index) - 0.5) / INDEX_PER_LEVEL}
      spokenLabel={`${translate('airQuality.indexName')}: ${formatNumber(index)}`}
      stats={stats}
    />
  );
}
