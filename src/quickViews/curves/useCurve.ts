import { useMemo } from 'react';

import type { SourceId } from '../../domain/forecast';
import { useForecastData } from '../../hooks/useForecastData';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { FORECAST_CLOCK_STEP_MS } from '../../hooks/usePlaceForecast';
import type { QuickViewProps } from '../QuickView';
import type { Curve, CurveRange } from './Curve';
import { buildCurveContext } from './curveContext';
import { buildCurveSpec } from './curveSpec';

interface CurveOptions extends QuickViewProps {
  curve: Curve;
  range: CurveRange;
  isDetail: boolean;
  focusedSourceId?: SourceId;
}

/** The curve's samples and chart, which keep their identity while the cursor moves. */
export function useCurve({ curve, place, forecast, range, isDetail, focusedSourceId }: CurveOptions) {
  const localizer = useLocalizer();
  const now = useNow(FORECAST_CLOCK_STEP_MS);
  const forecastData = useForecastData(place, forecast);
  const context = useMemo(
    () => buildCurveContext(curve, { forecast, range, localizer, now }),
    [curve, forecast, range, localizer, now],
  );
  const spec = useMemo(
    () => buildCurveSpec(curve, context, { isDetail, focusedSourceId }),
    [curve, context, isDetail, focusedSourceId],
  );

  function getRemoteData(): typeof forecastData {
    const hasValues = context.samples.some((sample) => sample.consensus !== null);
    if (hasValues || forecastData.status !== 'ready') return forecastData;
    // The sources that have answered lack this quantity, which a slower or failed one may have.
    const statuses = forecast.sources.filter((source) => source.isEnabled).map((source) => source.status);
    if (statuses.includes('loading')) return { status: 'loading' };
    return { status: 'failed', retry: forecastData.retry, isUncovered: !statuses.includes('error') };
  }

  return { remoteData: getRemoteData(), context, spec };
}
