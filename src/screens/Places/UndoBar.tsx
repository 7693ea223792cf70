import { useEffect } from 'react';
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

interface UndoBarProps {
  /** Latest first. */
  deletions: Deletion[];
  onChange: (deletions: Deletion[]) => void;
}

/** Offers the latest deletion, then the one before it. Closes UNDO_DURATION_MS after the last change. */
export function UndoBar({ deletions, onChange }: UndoBarProps) {
  const { translate } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const [deletion] = deletions;

  useEffect(() => {
    if (!deletion) return;
    const timer = setTimeout(() => onChange([]), UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [deletion, onChange]);

  if (!deletion) return null;

  const undoDeletion = () => {
    deletion.undo();
    onChange(deletions.slice(1));
  };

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
