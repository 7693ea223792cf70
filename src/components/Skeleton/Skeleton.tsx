import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../styles/tokens';
import { styles } from './Skeleton.styles';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing placeholder of the content's final size. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton({ height, width = '100%', borderRadius = radius.inset }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height, borderRadius }, pulseStyle]} />;
}
