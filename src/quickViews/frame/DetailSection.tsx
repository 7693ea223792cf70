import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { colors } from '../../styles/tokens';
import { styles } from './DetailSection.styles';

interface DetailSectionProps {
  title?: string;
  /** An explanation under the content. */
  note?: string;
  children?: ReactNode;
}

/** A card of a detail that holds a picture or a text. A list of rows is a RowGroup. */
export function DetailSection({ title, note, children }: DetailSectionProps) {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <AppText role="heading" weight="bold">
          {title}
        </AppText>
      )}
      {children}
      {note !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {note}
        </AppText>
      )}
    </Card>
  );
}
