import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import type { PlaceCandidate } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { CandidateRow } from './CandidateRow';
import { describePlace } from './describePlace';
import { ListMessage } from './ListMessage';
import { styles } from './NameResults.styles';
import { useNameSearch } from './useNameSearch';

const SKELETON_WIDTHS = ['46%', '62%', '38%'] as const;
const MESSAGE_ICONS = { offline: WifiOff, noMatch: SearchX, failed: CloudAlert };

interface NameResultsProps {
  query: string;
  onAdd: (candidate: PlaceCandidate) => void;
}

export function NameResults({ query, onAdd }: NameResultsProps) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const search = useNameSearch(query);

  if (search.status === 'loading') {
    return (
      <View accessible aria-label={translate('common.loading')}>
        <RowGroup>
          {SKELETON_WIDTHS.map((width) => (
            <View key={width} style={styles.skeletonRow}>
              <Skeleton height={14} width={width} />
              <Skeleton height={10} width="30%" />
            </View>
          ))}
        </RowGroup>
      </View>
    );
  }

  if (search.status !== 'ready') {
    return (
      <ListMessage
        icon={MESSAGE_ICONS[search.status]}
        title={translate(`places.search.${search.status}Title`)}
        message={translate(`places.search.${search.status}`, { query })}
        action={
          search.status === 'failed' ? { label: translate('common.retry'), onPress: search.retry } : undefined
        }
      />
    );
  }

  return (
    <View>
      <RowGroup>
        {search.candidates.map((candidate, index) => (
          <CandidateRow
            key={index}
            position={candidate}
            name={candidate.name}
            description={describePlace(candidate, search.candidates, localizer)}
            onPress={() => onAdd(candidate)}
          />
        ))}
      </RowGroup>
      <ProviderCredit providerIds={['geonames', 'openmeteo']} />
    </View>
  );
}
