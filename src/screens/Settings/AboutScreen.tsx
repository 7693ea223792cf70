import Constants from 'expo-constants';
import Car from 'lucide-react-native/icons/car';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';

import { AppText } from '../../components/AppText/AppText';
import { openWebPage } from '../../components/ProviderCredit/openWebPage';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Touchable } from '../../components/Touchable/Touchable';
import { LICENCE_URLS, PROVIDER_LICENCES, PROVIDER_URLS } from '../../domain/providers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { ConsensusExplanation } from './ConsensusExplanation';

const PRIVACY_TOPICS = [
  { topic: 'coordinates', Icon: MapPin },
  { topic: 'roads', Icon: Car },
  { topic: 'search', Icon: Search },
  { topic: 'maps', Icon: MapIcon },
  { topic: 'address', Icon: Globe },
] as const;

function WebLinkRow({ url, ...titles }: { title: string; subtitle?: string; url: string }) {
  return (
    <Touchable role="link" onPress={() => openWebPage(url)}>
      <Row {...titles} trailing={<ExternalLink size={16} color={colors.link} />} />
    </Touchable>
  );
}

export function AboutScreen() {
  const { translate } = useLocalizer();
  return (
    <Screen title={translate('about.title')}>
      <ScrollContent>
        <ConsensusExplanation />
        <RowGroup title={translate('about.privacy.title')} note={translate('about.privacy.summary')}>
          {PRIVACY_TOPICS.map(({ topic, Icon }) => (
            <Row
              key={topic}
              leading={<Icon size={20} color={colors.link} />}
              title={translate(`about.privacy.${topic}.title`)}
              subtitle={translate(`about.privacy.${topic}.body`)}
            />
          ))}
        </RowGroup>
        <RowGroup title={translate('about.providers')} note={translate('about.derivedData')}>
          {PROVIDER_LICENCES.map(({ providerId, licenceIds }) => {
            const licences = licenceIds.map((id) => translate(`providers.licence.${id}`)).join(', ');
            return (
              <WebLinkRow
                key={providerId}
                title={translate(`providers.name.${providerId}`)}
                subtitle={`${translate(`providers.data.${providerId}`)}\n${licences}`}
                url={PROVIDER_URLS[providerId]}
              />
            );
          })}
        </RowGroup>
        <RowGroup title={translate('about.licences')} note={translate('about.credits')}>
          <WebLinkRow title={translate('providers.licence.ccBy')} url={LICENCE_URLS.ccBy} />
          <WebLinkRow title={translate('providers.licence.nlod')} url={LICENCE_URLS.nlod} />
        </RowGroup>
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {translate('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
