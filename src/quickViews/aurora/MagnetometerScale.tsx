import { scaleLinear } from 'd3-scale';

import { LevelScale } from '../../components/LevelScale/LevelScale';
import type { WithDistance } from '../../domain/coordinates';
import type { Magnetometer } from '../../domain/spaceWeather';
import { useLocalizer } from '../../hooks/useLocalizer';
import { CHANCE_COLORS } from './auroraCharts';
import { getMeasuredActivity } from './auroraOutlook';

/** The R-index between its station's limits, with the station, its distance and the time. */
export function MagnetometerScale({ magnetometer }: { magnetometer: WithDistance<Magnetometer> }) {
  const { translate, formatNumber, formatDistance, formatSpokenDistance, formatTime } = useLocalizer();
  const { name, distanceKm, measuredAt, rIndex, lowerLimit, upperLimit } = magnetometer;
  const getPosition = scaleLinear([0, lowerLimit, upperLimit, 2 * upperLimit], [0, 1, 2, 3]);
  return (
    <LevelScale
      segments={[
        { label: translate('aurora.activity.low'), color: CHANCE_COLORS.unlikely },
        { label: translate('aurora.activity.moderate'), color: CHANCE_COLORS.possible },
        { label: translate('aurora.activity.high'), color: CHANCE_COLORS.likely },
      ]}
      position={getPosition(rIndex)}
      spokenLabel={`${translate('aurora.activityTitle')}: ${translate(`aurora.activity.${getMeasuredActivity(magnetometer)}`)}`}
      stats={[
        { label: translate('aurora.rIndex'), value: formatNumber(rIndex) },
        { label: name, value: formatDistance(distanceKm), spokenValue: formatSpokenDistance(distanceKm) },
        { label: translate('aurora.measuredAt'), value: formatTime(measuredAt) },
      ]}
    />
  );
}
