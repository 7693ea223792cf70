import { range } from 'd3-array';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton/Skeleton';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useHourColumnWidth } from './useHourColumnWidth';
import { styles } from './TableSkeleton.styles';

const ROW_COUNT = 8;
const COLUMN_COUNT = 4;

export function TableSkeleton() {
  const { translate } = useLocalizer();
  const paddingLeft = useHourColumnWidth();
  return (
    <View accessible aria-label={translate('common.loading')} style={styles.rows}>
      <Skeleton height={32} borderRadius={0} />
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { paddingLeft }]}>
          {range(COLUMN_COUNT).map((columnIndex) => (
            <Skeleton key={columnIndex} width="18%" height={66} />
          ))}
        </View>
      ))}
    </View>
  );
}
