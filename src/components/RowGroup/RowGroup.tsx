import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { styles } from './RowGroup.styles';

interface RowGroupProps {
  title?: string;
  /** An explanation under the rows. */
  note?: string;
  children: ReactNode;
}

export function GroupTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="caption" weight="bold" color={colors.textSecondary} style={styles.title}>
      {title}
    </AppText>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, note, children }: RowGroupProps) {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle title={title} />}
      <Card style={styles.card}>
        {Children.map(rows, (row, rowIndex) => (
          <View style={rowIndex > 0 && styles.divided}>{row}</View>
        ))}
        {note !== undefined && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={[rows.length > 0 && styles.divided, styles.note]}
          >
            {note}
          </AppText>
        )}
      </Card>
    </View>
  );
}
