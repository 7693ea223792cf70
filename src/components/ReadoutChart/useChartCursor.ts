import { useState } from 'react';

import type { ChartCursor } from '../TimeChart/ChartScrubber';

/**
 * The scrubbed element of `points`, or else `defaultPoint`. The selection is stored as a time, so it stays
 * on its point when past points are dropped. `offsetMs` moves the cursor to the middle of a bar.
 */
export function useChartCursor<Point extends { time: number }, Default extends Point | undefined>(
  points: readonly Point[],
  defaultPoint: Default,
  offsetMs = 0,
) {
  const [selectedTime, setSelectedTime] = useState<number>();
  const point = points.find(({ time }) => time === selectedTime) ?? defaultPoint;

  function buildCursor(markerValue: number | null, spokenValue: string): ChartCursor {
    return {
      times: points.map(({ time }) => time + offsetMs),
      selectedIndex: points.findIndex(({ time }) => time === point?.time),
      onSelect: (pointIndex) => setSelectedTime(points[pointIndex]?.time),
      markers: markerValue === null ? [] : [{ key: 'selected', value: markerValue }],
      spokenValue,
    };
  }

  return { point, buildCursor };
}
