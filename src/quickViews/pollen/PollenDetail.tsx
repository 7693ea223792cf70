import Flower2 from 'lucide-react-native/icons/flower-2';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { POLLEN_LEVELS, type PollenBulletin, type PollenLevel } from '../../domain/pollen';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import {
  buildPollenReport,
  describeMissingReport,
  describeSource,
  POLLEN_COLORS,
  summarizeLevels,
  type PollenReport,
} from './pollenReport';
import { SeasonCalendar } from './SeasonCalendar';
import { SpeciesTable } from './SpeciesTable';
import { POLLEN_PROVIDER_IDS, usePollen } from './usePollen';

const CALENDAR_ROW_HEIGHT = 26;

function PollenGauge({ level = 'none' }: { level?: PollenLevel }) {
  const fraction = POLLEN_LEVELS.indexOf(level) / (POLLEN_LEVELS.length - 1);
  return <LevelGauge fraction={fraction} color={POLLEN_COLORS[level]} icon={Flower2} />;
}

function ReportSections({ report }: { report: PollenReport }) {
  const localizer = useLocalizer();
  const { translate, formatDistance, formatSpokenDistance } = localizer;
  const { site, sites, period } = report;
  const summary = summarizeLevels(site[period], localizer);
  return (
    <>
      <DetailHero
        caption={summary.speciesList ?? translate('pollen.allSpecies')}
        value={
          summary.speciesList ? translate('pollen.levelPhrase', { level: summary.label }) : summary.label
        }
        description={describeSource(report, localizer)}
        picture={<PollenGauge level={summary.level} />}
      />
      <SpeciesTable report={report} />
      <RowGroup title={translate('pollen.otherSites')}>
        {sites
          .filter((otherSite) => otherSite !== site)
          .map(({ name, distanceKm, [period]: levels }) => {
            const { label, color, speciesList } = summarizeLevels(levels, localizer);
            return (
              <Row
                key={name}
                title={name}
                subtitle={[formatDistance(distanceKm), speciesList].filter(Boolean).join(' · ')}
                value={label}
                valueColor={color ?? POLLEN_COLORS.none}
                spokenLabel={[name, formatSpokenDistance(distanceKm), speciesList, label]
                  .filter(Boolean)
                  .join(', ')}
              />
            );
          })}
      </RowGroup>
    </>
  );
}

export function PollenDetail({ place }: QuickViewProps) {
  const remoteData = usePollen();
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow(HOUR_MS);

  function renderReport(bulletin: PollenBulletin) {
    const report = buildPollenReport(bulletin, place, now);
    if (report) return <ReportSections report={report} />;
    const { headline, sentence } = describeMissingReport(bulletin, now, localizer);
    return (
      <DetailHero
        caption={translate('calendar.today')}
        value={headline}
        description={sentence}
        picture={<PollenGauge />}
      />
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={POLLEN_PROVIDER_IDS}>
      {(bulletin) => (
        <>
          {renderReport(bulletin)}
          <DetailSection title={translate('pollen.calendarTitle')} note={translate('pollen.calendarNote')}>
            <SeasonCalendar now={now} rowHeight={CALENDAR_ROW_HEIGHT} />
          </DetailSection>
        </>
      )}
    </QuickViewDetail>
  );
}
