import { View } from 'react-native';

import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import { POLLEN_SPECIES, type PollenSpecies } from '../../domain/pollen';
import { getLocalTime } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { BULLETIN_TIME_ZONE } from './pollenReport';
import { styles } from './SeasonCalendar.styles';

/** The usual season in southern Finland to the nearest half month, in months from the start of the year. */
const SEASONS: Record<PollenSpecies, { start: number; end: number }> = {
  hazel: { start: 2, end: 4 },
  alder: { start: 2, end: 4.5 },
  birch: { start: 3.5, end: 5.5 },
  grasses: { start: 4.5, end: 8 },
  mugwort: { start: 6.5, end: 8.5 },
  ragweed: { start: 7.5, end: 9.5 },
};

function convertToPercentage(monthCount: number) {
  return `${(monthCount / 12) * 100}%` as const;
}

/** Each species' usual season on a year, with a line at `now`. */
export function SeasonCalendar({ now, rowHeight }: { now: number; rowHeight: number }) {
  const { translate } = useLocalizer();
  const { monthIndex, dayOfMonth } = getLocalTime(now, BULLETIN_TIME_ZONE);
  const nowInMonths = monthIndex + (dayOfMonth - 1) / 31;
  return (
    <View accessible role="img" aria-label={translate('pollen.spokenCalendar')} style={styles.calendar}>
      <View>
        {POLLEN_SPECIES.map((species) => (
          <View key={species} style={[styles.row, { height: rowHeight }]}>
            <ChartLabel>{translate(`pollen.species.${species}`)}</ChartLabel>
          </View>
        ))}
      </View>
      <View style={styles.year}>
        <View>
          {POLLEN_SPECIES.map((species) => {
            const { start, end } = SEASONS[species];
            return (
              <View key={species} style={[styles.row, { height: rowHeight }]}>
                <View style={styles.track}>
                  <View
                    style={[
                      styles.season,
                      { left: convertToPercentage(start), width: convertToPercentage(end - start) },
                    ]}
                  />
                </View>
              </View>
            );
          })}
          <View style={[styles.nowLine, { left: convertToPercentage(nowInMonths) }]} />
        </View>
        <View style={styles.months}>
          {translate('pollen.monthInitials')
            .split(' ')
            .map((initial, index) => (
              <ChartLabel
                key={index}
                adjustsFontSizeToFit
                align="center"
                isEmphasized={index === monthIndex}
                style={styles.month}
              >
                {initial}
              </ChartLabel>
            ))}
        </View>
      </View>
    </View>
  );
}
