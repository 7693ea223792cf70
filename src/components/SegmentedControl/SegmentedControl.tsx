import { View } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option.value);
            }}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="caption"
                weight="bold"
                align="center"
                color={isSelected ? colors.text : colors.textSecondary}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
