import { ReadoutChart } from '../../components/ReadoutChart/ReadoutChart';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import type { Measurement } from '../../domain/stations';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalize } from '../../localization/timeFormatters';
import { DetailSection } from '../frame/DetailSection';
import { describeChart } from './stationCharts';
import type { Quantity } from './stationSummary';

interface HistorySectionProps {
  title: string;
  note?: string;
  stationName: string;
  history: readonly Measurement[];
  spec: ChartSpec;
  quantity: Quantity;
  formatTime: (time: number) => string;
  /** Needed when the axis is not in the unit of `history`. */
  convertToAxisUnit?: (value: number) => number;
}

/** One station's past measurements as a scrubbable chart that starts at the newest. */
export function HistorySection({
  title,
  note,
  stationName,
  history,
  spec,
  quantity,
  formatTime,
  convertToAxisUnit = (value) => value,
}: HistorySectionProps) {
  const localizer = useLocalizer();
  return (
    <DetailSection title={title} note={note}>
      <ReadoutChart
        spec={spec}
        points={history}
        initialIndex={history.length - 1}
        spokenLabel={describeChart(title, history, quantity, localizer)}
        getReadout={({ time, value }) => ({
          title: capitalize(formatTime(time)),
          stats: [
            {
              label: stationName,
              value: quantity.formatValue(value),
              spokenValue: quantity.formatSpokenValue(value),
            },
          ],
          markerValue: convertToAxisUnit(value),
        })}
      />
    </DetailSection>
  );
}
