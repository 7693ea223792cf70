import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { sumPrecipitation } from '../../components/HourlyCurve/curveSamples';
import { SOURCE_IDS } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import type { CurveContext } from '../curves/Curve';
import { formatOptionalValue } from '../curves/curveTexts';
import { DetailSection } from '../frame/DetailSection';
import { precipitationCurve } from './precipitationCurve';
import { styles } from './PrecipitationTotals.styles';

/** As for a day's summary, a source needs three quarters of the hours to have a comparable total. */
const MIN_COVERAGE = 0.75;
const MIN_FULL_BAR_MM = 1;

/** Each source's total for the range. Memoized: it does not depend on the cursor. */
export const PrecipitationTotals = memo(function PrecipitationTotals({ context }: { context: CurveContext }) {
  const { hours, forecast, localizer, range } = context;
  const { translate } = localizer;
  const { consensus, values } = sumPrecipitation(
    hours,
    forecast.enabledSourceIds,
    hours.length * MIN_COVERAGE,
  );
  const sourceRows = SOURCE_IDS.map((id) => {
    const name = translate(`weather.source.${id}`);
    const isEnabled = forecast.enabledSourceIds.includes(id);
    return {
      label: isEnabled ? name : `${name}, ${translate('weather.sourceStatus.disabled')}`,
      totalMm: values[id],
      color: isEnabled ? colors.source[id] : colors.outline,
    };
  });
  const rows = [
    { label: translate('weather.consensus'), totalMm: consensus, color: colors.consensus },
    ...sourceRows,
  ];
  const highestMm = Math.max(...rows.map(({ totalMm }) => totalMm ?? 0));
  if (highestMm === 0) return null;

  return (
    <DetailSection
      title={translate('precipitation.totalsTitle', { range: translate(`curves.range.${range}`) })}
      note={translate('precipitation.totalsNote')}
    >
      {rows.map(({ label, totalMm, color }) => {
        const { text, spokenText } = formatOptionalValue(precipitationCurve, totalMm, context);
        const percentage = (100 * (totalMm ?? 0)) / Math.max(MIN_FULL_BAR_MM, highestMm);
        return (
          <View key={label} accessible aria-label={`${label}: ${spokenText}`} style={styles.row}>
            <View style={styles.texts}>
              <AppText variant="caption" color={colors.textSecondary} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="caption" weight="bold">
                {text}
              </AppText>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]} />
            </View>
          </View>
        );
      })}
    </DetailSection>
  );
});
