import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import type { ProviderId } from '../../domain/providers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import type { RemoteData } from '../../hooks/useRemoteData';
import { colors, radius } from '../../styles/tokens';
import { StaleNotice } from './StaleNotice';
import { ViewFailure } from './ViewFailure';
import { styles } from './QuickViewDetail.styles';

interface QuickViewDetailProps<Data> {
  remoteData: RemoteData<Data>;
  /** Empty for data that the phone computes, which has no fetch time either. */
  providerIds: readonly ProviderId[];
  /** Renders the detail's cards, usually a DetailHero first. */
  children: (data: Data) => ReactNode;
}

/** The scrolling body of a quick view's detail, with every state, the fetch time and the credit. */
export function QuickViewDetail<Data>({ remoteData, providerIds, children }: QuickViewDetailProps<Data>) {
  const { translate, formatDayTime } = useLocalizer();
  const now = useNow();

  return (
    <ScrollContent>
      {remoteData.status === 'loading' && (
        <View accessible aria-label={translate('common.loading')} style={styles.skeletons}>
          <Skeleton height={132} borderRadius={radius.main} />
          <Skeleton height={300} borderRadius={radius.card} />
          <Skeleton height={150} borderRadius={radius.card} />
        </View>
      )}
      {remoteData.status === 'failed' && (
        <View style={styles.failure}>
          <ViewFailure {...remoteData} />
        </View>
      )}
      {remoteData.status === 'ready' && remoteData.isStale && (
        <StaleNotice fetchedAt={remoteData.fetchedAt} onRetry={remoteData.retry} />
      )}
      {remoteData.status === 'ready' && children(remoteData.data)}
      {providerIds.length > 0 && (
        <View>
          {remoteData.status === 'ready' && (
            <AppText variant="micro" color={colors.textSecondary} align="center">
              {translate('common.updated', { time: formatDayTime(remoteData.fetchedAt, now) })}
            </AppText>
          )}
          <ProviderCredit providerIds={providerIds} />
        </View>
      )}
    </ScrollContent>
  );
}
