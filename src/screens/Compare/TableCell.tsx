import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText/AppText';
import { isDeviating, type DeviationField } from '../../domain/consensus';
import type { ConsensusPoint, HourPoint } from '../../domain/forecast';
import { isWet } from '../../domain/weatherSymbol';
import { useLocalizer } from '../../hooks/useLocalizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { styles } from './TableCell.styles';

interface TableCellProps {
  /** The hour and the column, which start the cell's spoken sentence. */
  spokenName: string;
  point: HourPoint | null | undefined;
  /** The consensus from which a deviation is highlighted. */
  reference?: ConsensusPoint | null;
  style: StyleProp<ViewStyle>;
}

function CellValue({
  isHighlighted = false,
  color = colors.textSecondary,
  weight,
  ...textProps
}: AppTextProps & { isHighlighted?: boolean }) {
  return (
    <AppText
      variant="footnote"
      numberOfLines={1}
      weight={isHighlighted ? 'bold' : weight}
      color={isHighlighted ? colors.textInverse : color}
      style={isHighlighted && styles.highlight}
      {...textProps}
    />
  );
}

export function TableCell({ spokenName, point, reference, style }: TableCellProps) {
  const localizer = useLocalizer();
  const { translate } = localizer;

  if (!point) {
    return (
      <View
        accessible
        aria-label={`${spokenName}: ${translate('common.noData')}`}
        style={[styles.cell, style]}
      >
        <CellValue variant="body">{MISSING_VALUE}</CellValue>
      </View>
    );
  }

  const isHighlighted = (field: DeviationField) => (reference ? isDeviating(point, reference, field) : false);
  const markDeviation = (field: DeviationField, value: string) =>
    isHighlighted(field) ? translate('compare.spokenDeviation', { value }) : value;
  const spokenValues = [
    markDeviation('tempC', localizer.formatSpokenDegrees(point.tempC, 1)),
    markDeviation('precipMm', localizer.formatSpokenPrecipitation(point.precipMm)),
    markDeviation('windMs', localizer.formatSpokenWindSpeed(point.windMs)),
    translate('compare.spokenHumidity', { value: localizer.formatSpokenPercent(point.humidityPct) }),
  ];

  return (
    <View accessible aria-label={`${spokenName}: ${spokenValues.join(', ')}`} style={[styles.cell, style]}>
      <CellValue variant="body" weight="bold" color={colors.text} isHighlighted={isHighlighted('tempC')}>
        {localizer.formatDegrees(point.tempC, 1)}
      </CellValue>
      <CellValue
        color={isWet(point.precipMm) ? colors.precipitation : undefined}
        isHighlighted={isHighlighted('precipMm')}
      >
        {localizer.formatPrecipitation(point.precipMm)}
      </CellValue>
      <CellValue isHighlighted={isHighlighted('windMs')}>{localizer.formatWindSpeed(point.windMs)}</CellValue>
      <CellValue>{localizer.formatPercent(point.humidityPct)}</CellValue>
    </View>
  );
}
