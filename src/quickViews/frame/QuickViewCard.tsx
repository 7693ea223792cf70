import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { Touchable } from '../../components/Touchable/Touchable';
import type { ProviderId } from '../../domain/providers';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RemoteData } from '../../hooks/useRemoteData';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { useQuickViewContext } from './QuickViewContext';
import { StaleNotice } from './StaleNotice';
import { ViewFailure } from './ViewFailure';
import { styles } from './QuickViewCard.styles';

/** Every card's picture has this height, so that nothing moves when data arrives or the view changes. */
export const CARD_PICTURE_HEIGHT = 116;
/** The plot height of a TimeChart that fills the picture. */
export const CARD_CHART_HEIGHT = CARD_PICTURE_HEIGHT - 20;

export type CardContent =
  | {
      headline: string;
      /** `headline` with units spelled out. */
      spokenHeadline?: string;
      headlineColor?: string;
      sentence: string;
      picture: ReactNode;
    }
  | { emptyMessage: string };

interface QuickViewCardProps<Data> {
  remoteData: RemoteData<Data>;
  getContent: (data: Data) => CardContent;
  /** Omit it for a view of the forecast: the foot of the weather card credits those sources. */
  providerIds?: readonly ProviderId[];
}

/** The title, the picker and detail links, and every state of a quick view's card. */
export function QuickViewCard<Data>({ remoteData, getContent, providerIds }: QuickViewCardProps<Data>) {
  const { view, openPicker, openDetail } = useQuickViewContext();
  const { translate } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsStackedLayout();
  const headerVariant = isNarrow ? 'label' : 'body';
  const title = translate(`${view.id}.title`);
  const openLabel = translate('quickView.openDetail', { title });
  const content = remoteData.status === 'ready' ? getContent(remoteData.data) : undefined;
  const summary = content && 'headline' in content ? content : undefined;

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isStacked && styles.stackedHeader]}>
        <Touchable
          aria-label={`${title}. ${translate('quickView.change')}`}
          onPress={openPicker}
          style={styles.titleButton}
        >
          {!isNarrow && <view.icon size={18} color={colors.link} />}
          <AppText variant={headerVariant} weight="bold" style={styles.shrinking}>
            {title}
          </AppText>
          <ChevronDown size={16} color={colors.textSecondary} />
        </Touchable>
        <Touchable
          aria-label={summary ? `${summary.spokenHeadline ?? summary.headline}. ${openLabel}` : openLabel}
          onPress={openDetail}
          style={[styles.headlineButton, isStacked && styles.stackedHeadlineButton]}
        >
          <AppText
            variant={headerVariant}
            weight="bold"
            align={isStacked ? undefined : 'right'}
            color={summary?.headlineColor}
            style={styles.shrinking}
          >
            {summary?.headline}
          </AppText>
          <Maximize2 size={15} color={colors.textSecondary} />
        </Touchable>
      </View>

      <View style={styles.body}>
        {remoteData.status === 'loading' && (
          <View accessible aria-label={translate('common.loading')} style={styles.content}>
            <Skeleton width="70%" height={18} />
            <Skeleton height={CARD_PICTURE_HEIGHT} />
          </View>
        )}
        {remoteData.status === 'failed' && <ViewFailure {...remoteData} />}
        {content && 'emptyMessage' in content && (
          <StateMessage icon={view.icon} message={content.emptyMessage} />
        )}
        {summary && (
          // Screen readers read the sentence and the picture; the headline is their way to the detail.
          <Touchable
            testID="quick-view-body"
            accessible={false}
            role="none"
            onPress={openDetail}
            style={styles.content}
          >
            <AppText variant="caption" color={colors.textSecondary}>
              {summary.sentence}
            </AppText>
            <View style={[styles.picture, { minHeight: CARD_PICTURE_HEIGHT }]}>{summary.picture}</View>
          </Touchable>
        )}
      </View>

      {providerIds && (
        <View style={styles.footer}>
          {remoteData.status === 'ready' && remoteData.isStale && (
            <StaleNotice fetchedAt={remoteData.fetchedAt} onRetry={remoteData.retry} />
          )}
          <ProviderCredit providerIds={providerIds} />
        </View>
      )}
    </Card>
  );
}
