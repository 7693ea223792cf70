import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { styles } from './StateMessage.styles';

interface StateMessageProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or failed state: what happened and what to do next. */
export function StateMessage({ icon: Icon, title, message, action }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <View style={title !== undefined && styles.iconDisc}>
        <Icon size={28} color={colors.link} />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
      )}
      <AppText variant="label" weight="regular" color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="compact" label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}
