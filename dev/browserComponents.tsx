import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useRef } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';

import { SchematicMap } from '../src/components/SchematicMap/SchematicMap';
import type { PlacePagerProps, PlatformComponents } from '../src/services/interfaces/PlatformComponents';

const PULL_DISTANCE = 80;

function BrowserPlacePager({ selectedIndex, onSelect, children }: PlacePagerProps) {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<React.ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="place-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        const position = nativeEvent.contentOffset.x / width;
        const index = Math.round(position);
        if (Math.abs(position - index) < 0.01 && index !== selectedIndex) onSelect(index);
      }}
    >
      {children.map((page) => (
        <View key={page.key} style={[styles.page, { width }]}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

/** react-native-web's RefreshControl has no gesture. This one refreshes after a downward touch drag at the top. */
function BrowserRefreshControl({ refreshing, onRefresh, tintColor, style, children }: RefreshControlProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const startYRef = useRef(Infinity);

  return (
    <View style={style}>
      {refreshing && <ActivityIndicator color={tintColor} style={styles.spinner} />}
      <div
        ref={containerRef}
        style={{ display: 'contents' }}
        onTouchStart={({ touches }) => {
          const isAtTop = containerRef.current?.firstElementChild?.scrollTop === 0;
          startYRef.current = (isAtTop ? touches[0]?.clientY : undefined) ?? Infinity;
        }}
        onTouchEnd={({ changedTouches }) => {
          if ((changedTouches[0]?.clientY ?? 0) - startYRef.current > PULL_DISTANCE) onRefresh?.();
        }}
      >
        {children}
      </div>
    </View>
  );
}

export const browserComponents: PlatformComponents = {
  ActionSheetHost: ({ children }) => (
    <ActionSheetProvider useNativeDriver={false}>{children}</ActionSheetProvider>
  ),
  PlacePager: BrowserPlacePager,
  RefreshControl: BrowserRefreshControl,
  WeatherMap: SchematicMap,
};

const styles = StyleSheet.create({ page: { height: '100%' }, spinner: { padding: 12 } });
