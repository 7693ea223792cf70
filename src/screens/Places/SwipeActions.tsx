import type { LucideIcon } from 'lucide-react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText/AppText';
import { Touchable } from '../../components/Touchable/Touchable';
import { colors } from '../../styles/tokens';
import { styles } from './SwipeActions.styles';

export interface RowAction {
  name: 'rename' | 'delete';
  icon: LucideIcon;
  label: string;
  /** Includes the place's name. */
  spokenLabel: string;
  onPress: () => void;
}

interface SwipeActionsProps {
  actions: RowAction[];
  /** 0 while the row is closed, 1 while it is open. */
  progress: SharedValue<number>;
  isOpen: boolean;
  onClose: () => void;
}

/** The buttons that a swipe reveals behind a row. */
export function SwipeActions({ actions, progress, isOpen, onClose }: SwipeActionsProps) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 3) }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.actions, fadeStyle]}>
      {actions.map(({ name, icon: Icon, label, spokenLabel, onPress }) => (
        <Touchable
          key={name}
          aria-label={spokenLabel}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={[styles.button, styles[name]]}
        >
          <Icon size={20} color={colors.text} />
          <AppText variant="footnote" weight="bold" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Animated.View>
  );
}
