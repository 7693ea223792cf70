import { router } from 'expo-router';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useLocalizer } from '../../hooks/useLocalizer';
import { LoadFailure } from './LoadFailure';
import { useQuickViewContext } from './QuickViewContext';

/** The failed state of the current quick view. */
export function ViewFailure({ retry, isUncovered }: { retry: () => void; isUncovered?: boolean }) {
  const { view } = useQuickViewContext();
  const { translate } = useLocalizer();
  if (!isUncovered) return <LoadFailure message={translate(`${view.id}.loadFailed`)} onRetry={retry} />;
  return (
    <StateMessage
      icon={view.icon}
      message={translate('quickView.uncovered')}
      action={{ label: translate('card.chooseSources'), onPress: () => router.navigate('/settings') }}
    />
  );
}
