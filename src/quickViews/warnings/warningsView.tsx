import { useIsFetching } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button/Button';
import { openWebPage } from '../../components/ProviderCredit/openWebPage';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeading } from '../../components/SectionHeading/SectionHeading';
import type { Place } from '../../domain/place';
import { MINUTE_MS } from '../../domain/time';
import { WARNING_LEVELS, type WarningReport, type WeatherWarning } from '../../domain/warnings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles/tokens';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickView, QuickViewProps } from '../QuickView';
import { RetryBanner } from '../stations/RetryBanner';
import { getWarningAppearance } from './warningAppearance';
import { WarningItem } from './WarningItem';
import { resolveWarningData, summarizeWarnings } from './warningSummary';
import { WarningTimeline } from './WarningTimeline';

const REFRESH_MS = 10 * MINUTE_MS;

function useWarnings(place: Place, now: number) {
  const { warnings } = useServices();
  const queryKey = getPlaceQueryKey(place, 'warnings');
  const remoteData = useRemoteData({
    queryKey,
    fetchData: () => warnings.fetchWarnings(place),
    refreshMs: REFRESH_MS,
  });
  const isFetching = useIsFetching({ queryKey }) > 0;
  return resolveWarningData(remoteData, isFetching, now);
}

function getHeadlineAppearance(leadingWarning: WeatherWarning | undefined) {
  return leadingWarning
    ? getWarningAppearance(leadingWarning)
    : { Icon: ShieldCheck, color: colors.level.good };
}

function WarningsCard({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const now = useNow();
  const remoteData = useWarnings(place, now);

  function getContent(report: WarningReport): CardContent {
    const { headline, sentence, leadingWarning } = summarizeWarnings(report, localizer, now);
    return {
      headline,
      sentence,
      headlineColor: getHeadlineAppearance(leadingWarning).color,
      picture: <WarningTimeline warnings={report.warnings} />,
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={['fmi']} />;
}

function WarningsDetail({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const remoteData = useWarnings(place, now);

  function renderContent(report: WarningReport) {
    const { headline, sentence, leadingWarning, inForce, upcoming } = summarizeWarnings(
      report,
      localizer,
      now,
    );
    const { Icon, color } = getHeadlineAppearance(leadingWarning);
    return (
      <>
        <DetailHero
          caption={translate('calendar.now')}
          value={headline}
          description={sentence}
          picture={<Icon size={56} color={color} strokeWidth={1.5} />}
        />
        {remoteData.status === 'ready' && !report.isComplete && (
          <RetryBanner message={translate('warnings.incomplete')} onRetry={remoteData.retry} />
        )}
        <DetailSection title={translate('warnings.timelineTitle')} note={translate('warnings.coverage')}>
          <WarningTimeline warnings={report.warnings} />
        </DetailSection>
        {inForce.length > 0 && <SectionHeading title={translate('warnings.inForce')} />}
        {inForce.map((warning) => (
          <WarningItem key={warning.id} warning={warning} />
        ))}
        {upcoming.length > 0 && <SectionHeading title={translate('warnings.upcoming')} />}
        {upcoming.map((warning) => (
          <WarningItem key={warning.id} warning={warning} />
        ))}
        {report.warnings.length === 0 && (
          <RowGroup title={translate('warnings.levelsTitle')}>
            {WARNING_LEVELS.map((level) => (
              <Row
                key={level}
                leading={<TriangleAlert size={20} color={colors.warningLevel[level]} />}
                title={translate(`warnings.level.${level}`)}
                subtitle={translate(`warnings.meaning.${level}`)}
              />
            ))}
          </RowGroup>
        )}
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={translate('warnings.openMap')}
          onPress={() => openWebPage(translate('warnings.mapUrl'))}
        />
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={['fmi']}>
      {renderContent}
    </QuickViewDetail>
  );
}

export const warningsView: QuickView = {
  id: 'warnings',
  icon: TriangleAlert,
  region: 'finland',
  Card: WarningsCard,
  Detail: WarningsDetail,
};
