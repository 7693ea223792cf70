import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { findSampleIndex } from '../../components/HourlyCurve/curveSamples';
import { HourlyCurve } from '../../components/HourlyCurve/HourlyCurve';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { SOURCE_IDS, type SourceId } from '../../domain/forecast';
import { clamp } from '../../domain/numbers';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { CURVE_RANGES, type CurveRange } from './Curve';
import { CurveHero } from './CurveHero';
import { CurveLegend } from './CurveLegend';
import { CurveSourceRows } from './CurveSourceRows';
import { CurveSummary } from './CurveSummary';
import { describeSampleAloud } from './curveTexts';
import type { CurveViewOptions } from './CurveViewOptions';
import { useCurve } from './useCurve';

export function CurveDetail({
  curve,
  Picture,
  RangeSection,
  place,
  forecast,
}: CurveViewOptions & QuickViewProps) {
  const [range, setRange] = useState<CurveRange>('twoDays');
  const [focusedSourceId, setFocusedSourceId] = useState<SourceId>();
  // A time, not an index, so that it survives a change of range and of the current hour. 0 selects now.
  const [selectedTime, setSelectedTime] = useState(0);
  const { remoteData, context, spec } = useCurve({
    curve,
    place,
    forecast,
    range,
    isDetail: true,
    focusedSourceId,
  });
  const chartHeight = clamp(useWindowDimensions().width * 0.6, 170, 260);
  const { samples, localizer } = context;
  const { translate } = localizer;
  const selectedIndex = findSampleIndex(samples, selectedTime);

  function renderContent() {
    const sample = samples[selectedIndex];
    if (!sample) return null;
    return (
      <>
        <CurveHero curve={curve} Picture={Picture} sample={sample} context={context} />
        <DetailSection>
          <SegmentedControl
            label={translate('curves.rangeLabel')}
            options={CURVE_RANGES.map((value) => ({ value, label: translate(`curves.range.${value}`) }))}
            selectedValue={range}
            onSelect={setRange}
          />
          <HourlyCurve
            spec={spec}
            height={chartHeight}
            spokenLabel={translate('curves.chartLabel', {
              title: translate(`${curve.id}.title`),
              range: translate(`curves.range.${range}`),
            })}
            dryNotice={curve.getDryNotice?.(context)}
            selection={{
              samples,
              sourceIds: focusedSourceId ? [focusedSourceId] : forecast.enabledSourceIds,
              selectedIndex,
              onSelect: (sampleIndex) => setSelectedTime(samples[sampleIndex]?.start ?? 0),
              spokenValue: describeSampleAloud(curve, sample, context),
            }}
          />
          <CurveLegend
            items={curve.legend}
            hasRange={samples.some(({ enabledValues }) => enabledValues.length > 1)}
          />
        </DetailSection>
        <CurveSourceRows
          curve={curve}
          sample={sample}
          context={context}
          focusedSourceId={focusedSourceId}
          onFocus={setFocusedSourceId}
        />
        <CurveSummary curve={curve} context={context} />
        {RangeSection && <RangeSection context={context} />}
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={SOURCE_IDS}>
      {renderContent}
    </QuickViewDetail>
  );
}
