import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SourceMarker } from '../../components/SourceMarker/SourceMarker';
import { playSelectionHaptic } from '../../components/Touchable/playSelectionHaptic';
import type { SourceId } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import type { SourceState } from '../../domain/sourceState';
import { colors } from '../../styles/tokens';
import type { Curve, CurveContext } from './Curve';
import { styles } from './CurveSourceRows.styles';
import { describeSourceStatus, describeSpread, formatOptionalValue } from './curveTexts';

interface CurveSourceRowsProps {
  curve: Curve;
  sample: CurveSample;
  context: CurveContext;
  focusedSourceId: SourceId | undefined;
  onFocus: (sourceId: SourceId | undefined) => void;
}

/** Each source's value at the cursor. Pressing a row brings its line forward, or puts it back. */
export function CurveSourceRows({ curve, sample, context, focusedSourceId, onFocus }: CurveSourceRowsProps) {
  const { translate } = context.localizer;

  function renderRow(source: SourceState) {
    const { id, isEnabled } = source;
    const title = translate(`weather.source.${id}`);
    const status = describeSourceStatus(curve, source, sample, context);
    const { text, spokenText } = formatOptionalValue(curve, sample.values[id], context);
    const isFocused = id === focusedSourceId;
    const hasLine = context.samples.some(({ values }) => values[id] !== undefined);
    const isCounted = isEnabled && sample.values[id] !== undefined;

    function toggleFocus() {
      playSelectionHaptic();
      onFocus(isFocused ? undefined : id);
    }

    return (
      <View key={id} style={[styles.row, isFocused && styles.focusedRow]}>
        <Row
          title={title}
          subtitle={status}
          leading={
            <View style={!(isEnabled && hasLine) && styles.dimmed}>
              <SourceMarker sourceId={id} size={9} />
            </View>
          }
          trailing={
            <AppText weight="bold" color={isCounted ? colors.text : colors.textSecondary}>
              {text}
            </AppText>
          }
          spokenLabel={[title, spokenText, status].filter(isPresent).join(', ')}
          isSelected={isFocused}
          onPress={hasLine || isFocused ? toggleFocus : undefined}
        />
      </View>
    );
  }

  return (
    <RowGroup note={`${describeSpread(curve, sample, context)} ${translate('curves.focusHint')}`}>
      {context.forecast.sources.map(renderRow)}
    </RowGroup>
  );
}
