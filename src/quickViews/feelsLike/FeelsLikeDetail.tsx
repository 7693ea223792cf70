import Droplets from 'lucide-react-native/icons/droplets';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { LevelScale } from '../../components/LevelScale/LevelScale';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { computeFeelsLikeC, resolveDewPointC } from '../../domain/feelsLike';
import { SOURCE_IDS, type ConsensusPoint } from '../../domain/forecast';
import { useForecastData } from '../../hooks/useForecastData';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptySection } from '../stations/EmptySection';
import { buildTemperatureStat, getTemperatureGauge } from '../temperatureChart';
import {
  buildEffectStats,
  classifyComfort,
  COMFORT_LEVELS,
  describeCause,
  describeDewPoint,
  getComfortPosition,
} from './comfort';
import { FeelsLikeChart } from './FeelsLikeChart';

const COMFORT_COLORS = {
  crisp: colors.precipitation,
  pleasant: colors.level.good,
  humid: colors.level.moderate,
  muggy: colors.level.elevated,
  oppressive: colors.level.poor,
};

function EffectRows({ weather }: { weather: ConsensusPoint }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { wind, humidity } = buildEffectStats(weather, localizer);
  const rows = [
    {
      Icon: Thermometer,
      stat: buildTemperatureStat(translate('feelsLike.air'), weather.tempC, localizer, 1),
    },
    {
      Icon: Wind,
      stat: wind,
      reading: localizer.formatWindSpeed(weather.windMs),
      spokenReading: localizer.formatSpokenWindSpeed(weather.windMs),
    },
    {
      Icon: Droplets,
      stat: humidity,
      reading: localizer.formatPercent(weather.humidityPct),
      spokenReading: localizer.formatSpokenPercent(weather.humidityPct),
    },
  ];
  return (
    <RowGroup title={translate('feelsLike.breakdown')} note={translate('feelsLike.formulaNote')}>
      {rows.map(({ Icon, stat, reading, spokenReading }) => (
        <Row
          key={stat.label}
          leading={<Icon size={20} color={colors.link} />}
          title={stat.label}
          subtitle={reading}
          value={stat.value}
          spokenLabel={[stat.label, spokenReading, stat.spokenValue ?? stat.value].filter(Boolean).join(', ')}
        />
      ))}
    </RowGroup>
  );
}

function DewPointSection({ weather }: { weather: ConsensusPoint }) {
  const localizer = useLocalizer();
  const { translate, formatDegrees } = localizer;
  const dewPointC = resolveDewPointC(weather);
  return (
    <DetailSection
      title={translate('feelsLike.dewPointTitle', { temperature: formatDegrees(dewPointC) })}
      note={describeDewPoint(weather, localizer)}
    >
      <LevelScale
        segments={COMFORT_LEVELS.map((level) => ({
          label: translate(`feelsLike.comfort.${level}`),
          color: COMFORT_COLORS[level],
        }))}
        position={getComfortPosition(dewPointC)}
        spokenLabel={translate(`feelsLike.comfort.${classifyComfort(dewPointC)}`)}
      />
    </DetailSection>
  );
}

export function FeelsLikeDetail({ place, forecast }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate, formatDegrees, formatSpokenDegrees } = localizer;
  const remoteData = useForecastData(place, forecast);

  function renderContent() {
    const weather = forecast.hours[0]?.consensus;
    if (!weather)
      return <EmptySection title={translate('feelsLike.caption')} message={translate('feelsLike.empty')} />;
    const feelsLikeC = computeFeelsLikeC(weather);
    return (
      <>
        <DetailHero
          caption={translate('feelsLike.caption')}
          value={formatDegrees(feelsLikeC)}
          spokenValue={formatSpokenDegrees(feelsLikeC)}
          description={describeCause(weather, localizer)}
          picture={<LevelGauge {...getTemperatureGauge(feelsLikeC)} icon={Thermometer} />}
        />
        <FeelsLikeChart hours={forecast.hours} />
        <EffectRows weather={weather} />
        <DewPointSection weather={weather} />
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={SOURCE_IDS}>
      {renderContent}
    </QuickViewDetail>
  );
}
