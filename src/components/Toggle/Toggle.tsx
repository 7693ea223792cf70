import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './Toggle.styles';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** React Native's Switch is under 44 pt high and cannot be themed alike on both platforms. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
