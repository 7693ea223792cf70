import type { TranslationKey } from '../../localization/translator';
import type { Curve, CurveContext, CurveFact } from './Curve';
import type { findExtremes } from './curveContext';
import { formatSampleTime } from './curveTexts';

type Extreme = ReturnType<typeof findExtremes>['low'];

/** One fact for each extreme that exists, with its time and its value. */
export function listExtremeFacts(
  extremes: readonly [TranslationKey, Extreme][],
  formatValue: Curve['formatValue'],
  context: CurveContext,
): CurveFact[] {
  return extremes.flatMap(([titleKey, extreme]) =>
    extreme
      ? {
          title: context.localizer.translate(titleKey),
          subtitle: formatSampleTime(extreme.sample, context),
          quantity: formatValue(extreme.value, context.localizer),
        }
      : [],
  );
}
