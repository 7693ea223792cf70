import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import type { WeatherWarning } from '../../domain/warnings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { getWarningAppearance } from './warningAppearance';
import { buildTimeline, formatSpokenPeriod, formatWarningTitle } from './warningSummary';
import { styles } from './WarningTimeline.styles';

const MAX_THICK_LANE_COUNT = 2;

/** Five day columns with one lane of bars for each type and level of warning. */
export function WarningTimeline({ warnings }: { warnings: readonly WeatherWarning[] }) {
  const localizer = useLocalizer();
  const now = useNow();
  const { lanes, dayStarts, getPercentage } = buildTimeline(warnings, localizer.timeZone, now);

  return (
    <View style={styles.timeline}>
      <View style={styles.plot}>
        <View style={styles.columns}>
          {dayStarts.map((dayStart) => (
            <View key={dayStart} style={styles.column}>
              {lanes.length === 0 && <CircleCheck size={22} color={colors.level.good} />}
            </View>
          ))}
        </View>
        {lanes.map((lane) => {
          const { Icon, color } = getWarningAppearance(lane[0]);
          const title = formatWarningTitle(lane[0], localizer);
          const periods = lane.map((warning) => formatSpokenPeriod(warning, localizer, now));
          return (
            <View key={lane[0].id} accessible aria-label={`${title}: ${periods.join('; ')}`}>
              <View style={styles.title}>
                <Icon size={13} color={color} />
                <AppText variant="micro" weight="medium" style={styles.titleText}>
                  {title}
                </AppText>
              </View>
              <View style={[styles.track, lanes.length <= MAX_THICK_LANE_COUNT && styles.thickTrack]}>
                {lane.map(({ id, start, end }) => {
                  const left = getPercentage(start);
                  const width = getPercentage(end) - left;
                  return (
                    <View
                      key={id}
                      style={[styles.bar, { left: `${left}%`, width: `${width}%`, backgroundColor: color }]}
                    />
                  );
                })}
                <View style={[styles.nowMarker, { left: `${getPercentage(now)}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.dayLabels}>
        {dayStarts.map((dayStart, dayIndex) => (
          <ChartLabel key={dayStart} align="center" isEmphasized={dayIndex === 0} style={styles.dayLabel}>
            {localizer.formatDayLabel(dayStart, now)}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}
