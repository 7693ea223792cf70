import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeRange, type OutlookPeriod } from './outlook';
import { styles } from './WeekRows.styles';

/** Each week's median, with its likely range as a bar on a scale that all weeks share. */
export function WeekRows({ weeks }: { weeks: readonly OutlookPeriod[] }) {
  const localizer = useLocalizer();
  const { translate, formatDate, formatDegrees, formatSpokenDegrees } = localizer;
  const getPercentage = scaleLinear(
    [Math.min(...weeks.map((week) => week.lowC)), Math.max(...weeks.map((week) => week.highC))],
    [0, 100],
  );

  return (
    <RowGroup title={translate('longRange.weeks')} note={translate('longRange.weeksNote')}>
      {weeks.map((week) => {
        const { firstTime, lastTime, lowC, medianC, highC } = week;
        const title =
          firstTime === lastTime ? formatDate(firstTime) : `${formatDate(firstTime)}–${formatDate(lastTime)}`;
        const { value, spokenValue } = describeRange(week, localizer);
        return (
          <Row
            key={firstTime}
            title={title}
            subtitle={value}
            value={formatDegrees(medianC)}
            spokenLabel={`${title}: ${formatSpokenDegrees(medianC)}. ${translate('longRange.range')} ${spokenValue}`}
            trailing={
              <View style={styles.track}>
                <View
                  style={[
                    styles.band,
                    { left: `${getPercentage(lowC)}%`, right: `${100 - getPercentage(highC)}%` },
                  ]}
                />
                <View style={[styles.median, { left: `${getPercentage(medianC)}%` }]} />
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}
