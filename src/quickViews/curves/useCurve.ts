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
  const hasValues = context.samples.some((sample) => sample.consensus !== null);
  const enabledSources = forecast.sources.filter((source) => source.isEnabled);
  // The first source to answer may lack this quantity, which a slower or failed one has.
  const isWaiting = !hasValues && enabledSources.some((source) => source.status === 'loading');
  const hasFailed = !hasValues && enabledSources.some((source) => source.status === 'error');

  function getRemoteData(): typeof forecastData {
    if (forecastData.status !== 'ready') return forecastData;
    if (isWaiting) return { status: 'loading' };
    return hasFailed ? { status: 'failed', retry: forecastData.retry } : forecastData;
  }

  return { remoteData: getRemoteData(), context, spec, hasValues };
}
