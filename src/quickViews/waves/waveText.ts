import { greatest, least } from 'd3-array';

import { roundTo } from '../../domain/numbers';
import type { WaveState } from '../../domain/waves';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import type { Quantity } from '../stations/stationSummary';

/** The WMO sea state code, from the highest to the lowest. */
const SEA_STATES = [
  { id: 'veryRough', minimumM: 4, color: colors.level.poor },
  { id: 'rough', minimumM: 2.5, color: colors.level.moderate },
  { id: 'moderate', minimumM: 1.25, color: colors.precipitation },
  { id: 'slight', minimumM: 0.5, color: colors.precipitation },
] as const;
const SMOOTH_SEA = { id: 'smooth', color: colors.precipitation } as const;
const MIN_CHANGE_M = 0.3;

/** Rounds as the view does, so that one shown height has one name. */
function getSeaState(heightM: number) {
  return SEA_STATES.find(({ minimumM }) => roundTo(heightM, 1) >= minimumM) ?? SMOOTH_SEA;
}

export function createWaveQuantity({ translate, formatNumber }: Localizer): Quantity {
  return {
    formatValue: (heightM) => `${formatNumber(heightM, 1)} m`,
    formatSpokenValue: (heightM) => translate('waves.spokenMetres', { value: formatNumber(heightM, 1) }),
    getColor: (heightM) => getSeaState(heightM).color,
    minBarMaximum: 3,
  };
}

/** "Slight sea from the southwest, period 4 s" */
export function describeWaves({ value, directionDeg, periodS }: WaveState, localizer: Localizer): string {
  const seaState = localizer.translate(`waves.seaState.${getSeaState(value).id}`);
  const direction = directionDeg === null ? '' : ` ${localizer.formatOriginDirection(directionDeg)}`;
  const period =
    periodS === null
      ? ''
      : `, ${localizer.translate('waves.period', { seconds: localizer.formatNumber(periodS) })}`;
  return seaState + direction + period;
}

/** Compares the forecast with its own first hour, because the buoy may be elsewhere. A rise takes priority. */
export function describeWaveTrend(hours: readonly WaveState[], localizer: Localizer, now: number): string {
  const [first] = hours;
  if (!first) return '';
  const highest = greatest(hours, ({ value }) => value) ?? first;
  const lowest = least(hours, ({ value }) => value) ?? first;
  const getValues = ({ time, value }: WaveState) => ({
    height: createWaveQuantity(localizer).formatValue(value),
    moment: localizer.formatMoment(time, now),
  });
  if (highest.value - first.value >= MIN_CHANGE_M)
    return localizer.translate('waves.rising', getValues(highest));
  if (first.value - lowest.value >= MIN_CHANGE_M)
    return localizer.translate('waves.easing', getValues(lowest));
  return localizer.translate('waves.steady');
}
