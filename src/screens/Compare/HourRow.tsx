import { memo } from 'react';
import { View } from 'react-native';

import { AgreementBars } from '../../components/AgreementBars/AgreementBars';
import { AppText } from '../../components/AppText/AppText';
import type { ForecastHour } from '../../domain/forecast';
import type { SourceState } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatAgreement } from '../../localization/formatAgreement';
import { TableCell } from './TableCell';
import { useHourColumnWidth } from './useHourColumnWidth';
import { styles } from './HourRow.styles';

interface HourRowProps {
  hour: ForecastHour;
  sources: readonly SourceState[];
  isAgreementPending: boolean;
}

export const HourRow = memo(function HourRow({
  hour: { time, points, consensus },
  sources,
  isAgreementPending,
}: HourRowProps) {
  const { translate, formatHourLabel, formatTime, formatWeekday, uses24HourClock } = useLocalizer();
  const width = useHourColumnWidth();
  const rated = isAgreementPending ? null : consensus;
  const clockTime = formatTime(time);
  const hourLabel = formatHourLabel(time);
  const spokenHour = [
    `${formatWeekday(time, 'long')} ${clockTime}`,
    rated && formatAgreement(rated, translate).toLowerCase(),
  ];

  return (
    <View style={styles.row}>
      <View accessible aria-label={spokenHour.filter(Boolean).join(', ')} style={[styles.hour, { width }]}>
        <AppText
          variant={uses24HourClock && hourLabel !== clockTime ? 'label' : 'footnote'}
          weight="bold"
          align="center"
        >
          {hourLabel}
        </AppText>
        {rated && <AgreementBars agreement={rated.agreement} />}
      </View>
      <TableCell
        spokenName={`${clockTime}, ${translate('weather.consensus')}`}
        point={consensus}
        style={styles.consensusCell}
      />
      {sources.map(({ id, isEnabled }) => (
        <TableCell
          key={id}
          spokenName={`${clockTime}, ${translate(`weather.source.${id}`)}`}
          point={points[id]}
          reference={isEnabled ? consensus : null}
          style={!isEnabled && styles.disabledCell}
        />
      ))}
    </View>
  );
});
