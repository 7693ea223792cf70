import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './TextLink.styles';

/** A link to another screen. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="label" weight="bold" color={colors.link} style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={16} color={colors.link} />
    </Touchable>
  );
}
