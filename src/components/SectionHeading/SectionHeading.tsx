import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './SectionHeading.styles';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; onPress: () => void };
  /** Shown at the right, such as a legend. */
  children?: ReactNode;
}

/** The heading of a section of the weather card. */
export function SectionHeading({ title, link, children }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <AppText variant="label" weight="bold" color={colors.link}>
            {link.label}
          </AppText>
          <ChevronRight size={16} color={colors.link} />
        </Touchable>
      )}
    </View>
  );
}
