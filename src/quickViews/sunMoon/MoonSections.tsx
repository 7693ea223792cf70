import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StatRow } from '../../components/StatRow/StatRow';
import { computeMoonDay, computeMoonPhase, findNextPhases, PRINCIPAL_PHASES } from '../../domain/moon';
import type { Observer } from '../../domain/sun';
import { getLocalDayNumber } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { DetailSection } from '../frame/DetailSection';
import { MoonDisc } from './MoonDisc';
import { styles } from './MoonSections.styles';
import { buildTimeStat } from './sunMoonText';

/** Today's moon and the next four principal phases. */
export function MoonSections({ observer, now }: { observer: Observer; now: number }) {
  const localizer = useLocalizer();
  const { translate, formatPercent, formatDate, formatLongDate, formatTime, formatWeekday } = localizer;
  const isStacked = useIsStackedLayout();
  const currentPhase = computeMoonPhase(now);
  const { events, isAlwaysUp } = computeMoonDay(observer, getLocalDayNumber(now, observer.timeZone));

  return (
    <>
      <DetailSection title={translate('sunMoon.moon')}>
        <View style={[styles.summary, isStacked && styles.stackedSummary]}>
          <MoonDisc phase={currentPhase} lat={observer.lat} size={84} />
          <View style={styles.texts}>
            <View accessible>
              <AppText variant="heading">{translate(`sunMoon.phase.${currentPhase.name}`)}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {translate('sunMoon.illuminated', {
                  percentage: formatPercent(currentPhase.illuminatedFraction * 100),
                })}
              </AppText>
            </View>
            {events.length > 0 ? (
              <StatRow
                stats={events.map(({ kind, time }) =>
                  buildTimeStat(translate(`sunMoon.${kind}`), time, localizer),
                )}
              />
            ) : (
              <AppText variant="label">
                {translate(isAlwaysUp ? 'sunMoon.moonUpAllDay' : 'sunMoon.moonDownAllDay')}
              </AppText>
            )}
          </View>
        </View>
      </DetailSection>
      <RowGroup title={translate('sunMoon.nextPhases')} note={translate('sunMoon.computedNote')}>
        {findNextPhases(PRINCIPAL_PHASES, now).map(({ phase, time }) => {
          const title = translate(`sunMoon.phase.${phase}`);
          const clockTime = translate('calendar.atTime', { time: formatTime(time) });
          return (
            <Row
              key={phase}
              leading={<MoonDisc phase={computeMoonPhase(time)} lat={observer.lat} size={28} />}
              title={title}
              subtitle={`${capitalize(formatWeekday(time, 'long'))} ${clockTime}`}
              value={formatDate(time)}
              spokenLabel={`${title}: ${formatLongDate(time)} ${clockTime}`}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
