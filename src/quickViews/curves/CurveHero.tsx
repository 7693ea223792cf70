import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import { useIsNarrowLayout } from '../../hooks/useScaledWidth';
import { DetailHero } from '../frame/DetailHero';
import type { CurveContext } from './Curve';
import { formatOptionalValue, formatSampleTime } from './curveTexts';
import type { CurveViewOptions } from './CurveViewOptions';

interface CurveHeroProps extends Pick<CurveViewOptions, 'curve' | 'Picture'> {
  sample: CurveSample;
  context: CurveContext;
}

/** The consensus at the cursor. Its height is the same for every sample. */
export function CurveHero({ curve, Picture, sample, context }: CurveHeroProps) {
  const pictureSize = useIsNarrowLayout() ? 68 : 96;
  const { consensus } = sample;
  const { text, spokenText } = formatOptionalValue(curve, consensus, context);
  const [value = text, unit] = text.split(' ');

  return (
    <DetailHero
      caption={formatSampleTime(sample, context)}
      spokenCaption={formatSampleTime(sample, context, true)}
      value={value}
      unit={unit}
      spokenValue={spokenText}
      description={
        consensus === null
          ? [context.localizer.translate('curves.noValue'), '']
          : curve.describeSample(consensus, sample, context)
      }
      picture={
        consensus !== null && (
          <Picture value={consensus} sample={sample} context={context} size={pictureSize} />
        )
      }
    />
  );
}
