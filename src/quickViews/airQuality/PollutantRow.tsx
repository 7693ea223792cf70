import { Row } from '../../components/Row/Row';
import { Swatch } from '../../components/Swatch/Swatch';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import {
  formatConcentration,
  getAirQualityLevel,
  LEVEL_COLORS,
  type PollutantReading,
} from './airQualityHours';

export function PollutantRow({
  reading: { pollutant, concentration, index },
}: {
  reading: PollutantReading;
}) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const level = index === null ? undefined : getAirQualityLevel(index);
  const name = translate(`airQuality.pollutant.${pollutant}`);
  const levelLabel = level ? translate(`airQuality.level.${level}`) : translate('common.noData');
  const { value, spokenValue } = formatConcentration(concentration, localizer);
  return (
    <Row
      leading={<Swatch color={level ? LEVEL_COLORS[level] : colors.outline} />}
      title={name}
      subtitle={`${translate(`airQuality.formula.${pollutant}`)} · ${levelLabel}`}
      value={value}
      spokenLabel={`${name}: ${spokenValue}, ${levelLabel}`}
    />
  );
}
