import { LevelScale } from '../../components/LevelScale/LevelScale';
import type { Stat } from '../../components/StatRow/StatRow';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getUvCategory, UV_CATEGORIES } from './uvDays';

/** The whole indices that the open-ended last segment spans. */
const LAST_SEGMENT_SPAN = 3;

export function UvScale({ uvIndex, stats }: { uvIndex: number; stats?: Stat[] }) {
  const { translate } = useLocalizer();
  const category = getUvCategory(uvIndex);
  const categoryIndex = UV_CATEGORIES.indexOf(category);
  const nextMinimum = UV_CATEGORIES[categoryIndex + 1]?.minimum ?? category.minimum + LAST_SEGMENT_SPAN;
  return (
    <LevelScale
      segments={UV_CATEGORIES.map(({ id, color }) => ({ label: translate(`uvIndex.category.${id}`), color }))}
      position={
        categoryIndex + (Math.round(uvIndex) - category.minimum + 0.5) / (nextMinimum - category.minimum)
      }
      spokenLabel={`${translate('uvIndex.title')}: ${translate(`uvIndex.category.${category.id}`)}`}
      stats={stats}
    />
  );
}
