import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors, spacing } from '../../styles/tokens';
import { styles } from './Sheet.styles';

const SLIDE = { duration: 220 };
const DISMISS_DISTANCE = 90;

interface SheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. Its button, the backdrop, a downward drag on its header and Android's back close it. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const { translate } = useLocalizer();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const offset = useSharedValue(height);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
  }, [offset]);

  function closeSheet() {
    offset.set(
      withTiming(height, SLIDE, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: 6,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) closeSheet();
      else offset.set(withTiming(0, SLIDE));
    },
  });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeSheet}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop: top + spacing.xl }]}>
        <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
          <Pressable accessible={false} focusable={false} onPress={closeSheet} style={styles.root} />
        </Animated.View>
        <Animated.View testID="sheet" onAccessibilityEscape={closeSheet} style={[styles.sheet, sheetStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  <AppText variant="caption" color={colors.textSecondary}>
                    {subtitle}
                  </AppText>
                </View>
                <IconButton icon={X} label={translate('common.close')} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <ScrollContent>{children}</ScrollContent>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}
