import { LevelScale } from '../../components/LevelScale/LevelScale';
import { StatRow, type Stat } from '../../components/StatRow/StatRow';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { StationSummary } from '../stations/stationSummary';
import {
  DOSE_RATE_DECIMAL_COUNT,
  getRadiationLevel,
  getScalePosition,
  LEVEL_COLORS,
  NORMAL_RANGE,
  RADIATION_LEVELS,
} from './radiationSummary';

/** The nearest dose rate on the scale of levels, and the nearby stations' range beside the normal one. */
export function RadiationScale({ summary: { quantity, source, readings } }: { summary: StationSummary }) {
  const { translate, formatNumber } = useLocalizer();
  const doseRates = readings.map(({ value }) => value);

  function buildRangeStat(label: string, low: number, high: number): Stat {
    return {
      label,
      value: [low, high].map((doseRate) => formatNumber(doseRate, DOSE_RATE_DECIMAL_COUNT)).join('–'),
      spokenValue: translate('radiation.spokenRange', {
        minimum: quantity.formatSpokenValue(low),
        maximum: quantity.formatSpokenValue(high),
      }),
    };
  }

  return (
    <>
      <LevelScale
        segments={RADIATION_LEVELS.map((level) => ({
          label: translate(`radiation.level.${level}`),
          color: LEVEL_COLORS[level],
        }))}
        position={getScalePosition(source.value)}
        spokenLabel={translate(`radiation.level.${getRadiationLevel(source.value)}`)}
      />
      <StatRow
        stats={[
          buildRangeStat(translate('radiation.normalRange'), NORMAL_RANGE.low, NORMAL_RANGE.high),
          buildRangeStat(translate('radiation.nearbyRange'), Math.min(...doseRates), Math.max(...doseRates)),
        ]}
      />
    </>
  );
}
