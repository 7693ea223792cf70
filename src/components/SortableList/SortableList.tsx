import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { styles } from './SortableList.styles';

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** The spoken label of the item's drag handle. */
  getHandleLabel: (item: Item) => string;
  /** Must place `handle` inside the row. */
  renderItem: (item: Item, handle: ReactNode, index: number) => ReactElement;
  onReorder: (items: Item[]) => void;
  rowGap?: number;
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollViewRef?: AnimatedRef<ScrollView>;
}

/** A list that is reordered by dragging a handle, or by the handle's accessibility actions. */
export function SortableList<Item>({
  items,
  getKey,
  getHandleLabel,
  renderItem,
  onReorder,
  rowGap = 0,
  scrollViewRef,
}: SortableListProps<Item>) {
  const { translate } = useLocalizer();
  const accessibilityActions = [
    { name: 'moveUp', label: translate('common.moveUp') },
    { name: 'moveDown', label: translate('common.moveDown') },
  ];

  function moveItem(item: Item, targetIndex: number) {
    if (targetIndex < 0 || targetIndex >= items.length) return;
    const otherItems = items.filter((other) => other !== item);
    onReorder([...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)]);
  }

  function renderHandle(item: Item, index: number) {
    return (
      <Sortable.Handle>
        <View
          accessible
          aria-label={getHandleLabel(item)}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            moveItem(item, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
          }
          style={styles.handle}
        >
          <GripVertical size={18} color={colors.textSecondary} />
        </View>
      </Sortable.Handle>
    );
  }

  return (
    <Sortable.Grid
      columns={1}
      customHandle
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, renderHandle(item, index), index)}
      rowGap={rowGap}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      onDragStart={playSelectionHaptic}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}
