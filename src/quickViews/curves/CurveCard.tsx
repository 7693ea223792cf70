import { HourlyCurve } from '../../components/HourlyCurve/HourlyCurve';
import { CARD_CHART_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickViewProps } from '../QuickView';
import type { CurveViewOptions } from './CurveViewOptions';
import { formatOptionalValue } from './curveTexts';
import { useCurve } from './useCurve';

export function CurveCard({ curve, place, forecast }: CurveViewOptions & QuickViewProps) {
  const { remoteData, context, spec } = useCurve({
    curve,
    place,
    forecast,
    range: 'twoDays',
    isDetail: false,
  });
  const { translate } = context.localizer;

  function getContent(): CardContent {
    const headline = curve.getHeadline(context);
    const { text, spokenText } = headline ?? formatOptionalValue(curve, null, context);
    const spokenLabel = translate('curves.chartLabel', {
      title: translate(`${curve.id}.title`),
      range: translate('curves.range.twoDays'),
    });
    return {
      headline: text,
      spokenHeadline: spokenText,
      headlineColor: headline?.color,
      sentence: curve.describeRange(context),
      picture: (
        <HourlyCurve
          spec={spec}
          height={CARD_CHART_HEIGHT}
          spokenLabel={spokenLabel}
          dryNotice={curve.getDryNotice?.(context)}
        />
      ),
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} />;
}
