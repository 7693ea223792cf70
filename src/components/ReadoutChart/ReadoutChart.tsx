import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { StatRow, type Stat } from '../StatRow/StatRow';
import type { ChartSpec } from '../TimeChart/chartSpec';
import { TimeChart } from '../TimeChart/TimeChart';
import { useChartCursor } from './useChartCursor';

const PLOT_HEIGHT = 180;
const MAX_TITLE_SCALE = 1.4;

export interface Readout {
  title: string;
  stats: Stat[];
  /** The position of the cursor's dot, in the unit of the axis. */
  markerValue: number;
}

interface ReadoutChartProps<Point> {
  spec: ChartSpec;
  /** The cursor's stops, ascending. */
  points: readonly Point[];
  initialIndex?: number;
  getReadout: (point: Point) => Readout;
  spokenLabel: string;
}

/** A scrubbable chart under the values of its selected point. Place it in a DetailSection. */
export function ReadoutChart<Point extends { time: number }>({
  spec,
  points,
  initialIndex = 0,
  getReadout,
  spokenLabel,
}: ReadoutChartProps<Point>) {
  const { point, buildCursor } = useChartCursor(points, points[initialIndex] ?? points[0]);
  if (!point) return null;

  const { title, stats, markerValue } = getReadout(point);
  const spokenStats = stats.map(({ label, value, spokenValue = value }) => `${label} ${spokenValue}`);
  return (
    <>
      {/* One line, so that scrubbing cannot move the chart. */}
      <AppText
        variant="label"
        color={colors.link}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </AppText>
      <StatRow stats={stats} />
      <TimeChart
        spec={spec}
        height={PLOT_HEIGHT}
        spokenLabel={spokenLabel}
        cursor={buildCursor(markerValue, `${title}: ${spokenStats.join(', ')}`)}
      />
    </>
  );
}
