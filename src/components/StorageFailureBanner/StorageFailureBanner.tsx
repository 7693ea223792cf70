import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../../hooks/useLocalizer';
import {
  STORAGE_FAILURES,
  useStorageFailureStore,
  type StorageFailure,
} from '../../store/createPersistedStore';
import { retryStorage } from '../../store/loadStores';
import { spacing } from '../../styles/tokens';
import { Banner } from '../Banner/Banner';
import { styles } from './StorageFailureBanner.styles';

/** The most severe storage failure, below every screen so that it covers nothing. */
export function StorageFailureBanner() {
  const { translate } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const failures = Object.values(useStorageFailureStore());
  const [dismissedFailures, setDismissedFailures] = useState<StorageFailure[]>([]);
  const failure = STORAGE_FAILURES.find(
    (kind) => failures.includes(kind) && !dismissedFailures.includes(kind),
  );
  if (!failure) return null;

  const action =
    failure === 'readFailed' || failure === 'writeFailed'
      ? { label: translate('common.retry'), onPress: () => void retryStorage() }
      : {
          label: translate('common.close'),
          onPress: () => setDismissedFailures([...dismissedFailures, failure]),
        };
  return (
    <View style={[styles.container, { paddingBottom: bottom + spacing.sm }]}>
      <Banner icon={TriangleAlert} message={translate(`storage.${failure}`)} action={action} />
    </View>
  );
}
