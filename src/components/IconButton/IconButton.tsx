import type { LucideIcon } from 'lucide-react-native';

import { colors } from '../../styles/tokens';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './IconButton.styles';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({ icon: Icon, label, onPress, color = colors.text }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}
