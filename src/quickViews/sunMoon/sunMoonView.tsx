import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';

import { StatRow } from '../../components/StatRow/StatRow';
import { computeMoonPhase, findNextPhases } from '../../domain/moon';
import type { SunDay } from '../../domain/sun';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { CARD_PICTURE_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { computeSunDayData } from './computeSunDayData';
import { MoonDisc } from './MoonDisc';
import { SunArc } from './SunArc';
import { SunMoonDetail } from './SunMoonDetail';
import { styles } from './sunMoonView.styles';
import { buildDayLengthStat, buildNextMoonEventStat, describeNextSunEvent } from './sunMoonText';

/** The arc's time labels and the moon row take the rest. */
const ARC_HEIGHT = CARD_PICTURE_HEIGHT - 58;

function SunMoonCard({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate, formatDate } = localizer;
  const now = useNow();

  function getContent(day: SunDay): CardContent {
    const dayLength = buildDayLengthStat(day, localizer);
    const moonPhase = computeMoonPhase(now);
    const phaseStats = findNextPhases(['full', 'new'], now).map(({ phase, time }) => ({
      label: translate(`sunMoon.phase.${phase}`),
      value: formatDate(time),
    }));
    return {
      headline: dayLength.value,
      spokenHeadline: dayLength.spokenValue,
      sentence: describeNextSunEvent(place, now, localizer),
      picture: (
        <>
          <SunArc observer={place} day={day} now={now} height={ARC_HEIGHT} />
          <View style={styles.moonRow}>
            <View accessible role="img" aria-label={translate(`sunMoon.phase.${moonPhase.name}`)}>
              <MoonDisc phase={moonPhase} lat={place.lat} size={30} />
            </View>
            <View style={styles.stats}>
              <StatRow stats={[buildNextMoonEventStat(place, now, localizer), ...phaseStats]} />
            </View>
          </View>
        </>
      ),
    };
  }

  return <QuickViewCard remoteData={computeSunDayData(place, now)} getContent={getContent} />;
}

export const sunMoonView: QuickView = {
  id: 'sunMoon',
  icon: SunMoon,
  region: 'worldwide',
  Card: SunMoonCard,
  Detail: SunMoonDetail,
};
