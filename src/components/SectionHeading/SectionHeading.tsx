import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText/AppText';
import { TextLink } from '../TextLink/TextLink';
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
      {link && <TextLink label={link.label} onPress={link.onPress} />}
    </View>
  );
}
