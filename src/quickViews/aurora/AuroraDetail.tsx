import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../../components/Banner/Banner';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import type { Place } from '../../domain/place';
import { DAY_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalize } from '../../localization/timeFormatters';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { getChanceTextColor } from './auroraCharts';
import { AuroraHours } from './AuroraHours';
import { MAX_STATION_DISTANCE_KM, type AuroraNight } from './auroraOutlook';
import { AuroraSky } from './AuroraSky';
import { describeNight, describeTonight, formatAuroraHeadline } from './auroraText';
import { MagnetometerScale } from './MagnetometerScale';
import { AURORA_PROVIDER_IDS, useAurora, type AuroraData } from './useAurora';

function NightRow({ night }: { night: AuroraNight }) {
  const localizer = useLocalizer();
  const { translate, formatWeekday } = localizer;
  const { time, chance } = night.bestHour;
  const title = translate('aurora.nightName', {
    evening: capitalize(formatWeekday(time - DAY_MS / 2)),
    morning: formatWeekday(time + DAY_MS / 2),
  });
  const value = translate(`aurora.chance.${chance}`);
  const subtitle = describeNight(night, localizer);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      value={value}
      valueColor={getChanceTextColor(chance)}
      spokenLabel={`${title}: ${value}. ${subtitle}`}
    />
  );
}

function AuroraSections({ data, place }: { data: AuroraData; place: Place }) {
  const { tonight, laterNights, hours, magnetometer, failure, now } = data;
  const localizer = useLocalizer();
  const { translate, formatDistance } = localizer;

  return (
    <>
      {failure && (
        <Banner
          icon={TriangleAlert}
          message={translate(`aurora.failure.${failure.provider}`)}
          action={{ label: translate('common.retry'), onPress: failure.retry }}
        />
      )}
      <DetailHero
        caption={translate('aurora.chanceTitle')}
        value={formatAuroraHeadline(tonight, now, localizer)}
        description={describeTonight(tonight, place, now, localizer)}
        picture={<AuroraSky bestHour={tonight?.bestHour} />}
      />
      {hours.some((hour) => hour.kp !== null) && <AuroraHours data={data} />}
      {magnetometer && (
        <DetailSection title={translate('aurora.activityTitle')} note={translate('aurora.activityNote')}>
          <MagnetometerScale magnetometer={magnetometer} />
        </DetailSection>
      )}
      {!magnetometer && !failure && (
        <DetailSection
          title={translate('aurora.activityTitle')}
          note={translate('aurora.noStation', { distance: formatDistance(MAX_STATION_DISTANCE_KM) })}
        />
      )}
      {laterNights.length > 0 && (
        <RowGroup title={translate('aurora.laterNights')}>
          {laterNights.map((night) => (
            <NightRow key={night.bestHour.time} night={night} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function AuroraDetail({ place, forecast }: QuickViewProps) {
  return (
    <QuickViewDetail remoteData={useAurora({ place, forecast })} providerIds={AURORA_PROVIDER_IDS}>
      {(data) => <AuroraSections data={data} place={place} />}
    </QuickViewDetail>
  );
}
