import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Row } from '../../components/Row/Row';
import { playSelectionHaptic } from '../../components/Touchable/playSelectionHaptic';
import { Touchable } from '../../components/Touchable/Touchable';
import { colors } from '../../styles/tokens';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a list in which exactly one is selected. */
export function ChoiceRow({ title, subtitle, isSelected, onSelect }: ChoiceRowProps) {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    >
      <Row
        title={title}
        subtitle={subtitle}
        trailing={<Icon size={22} color={isSelected ? colors.agreement.high : colors.textSecondary} />}
      />
    </Touchable>
  );
}
