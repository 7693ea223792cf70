import { useEffect, useEffectEvent } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { Touchable } from '../../components/Touchable/Touchable';
import { useLocalizer } from '../../hooks/useLocalizer';
import { UNDO_DURATION_MS } from '../../store/placesStore';
import { colors, spacing } from '../../styles/tokens';
import { styles } from './UndoBar.styles';

export interface Deletion {
  message: string;
  undo: () => void;
}

/** Closes after UNDO_DURATION_MS. A new `deletion` restarts that time. */
export function UndoBar({ deletion, onClose }: { deletion: Deletion; onClose: () => void }) {
  const { translate } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const onTimeout = useEffectEvent(onClose);

  useEffect(() => {
    const timer = setTimeout(() => onTimeout(), UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [deletion]);

  function undoDeletion() {
    deletion.undo();
    onClose();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.bar, { marginBottom: bottom + spacing.lg }]}
    >
      <AppText variant="label" color={colors.textInverse} numberOfLines={3} style={styles.message}>
        {deletion.message}
      </AppText>
      <Touchable onPress={undoDeletion} style={styles.button}>
        <AppText variant="label" weight="bold" color={colors.gradient[1]}>
          {translate('places.undo')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}
