import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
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

  function showSelectedPage() {
    scrollViewRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }

  useEffect(showSelectedPage, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="place-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      // A pager behind another screen has no size and cannot scroll.
      onLayout={showSelectedPage}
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

/**
 * react-native-web's RefreshControl has no gesture. This one refreshes after a downward touch drag at the top.
 * The scroll view renders it as its first child, so it listens on its parent.
 */
function BrowserRefreshControl({ refreshing, onRefresh, tintColor }: RefreshControlProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller = elementRef.current?.parentElement;
    if (!scroller) return;
    const controller = new AbortController();
    const options = { passive: true, signal: controller.signal };
    let startY = Infinity;

    function startPull({ touches }: TouchEvent) {
      startY = (scroller?.scrollTop === 0 ? touches[0]?.clientY : undefined) ?? Infinity;
    }

    function endPull({ changedTouches }: TouchEvent) {
      if ((changedTouches[0]?.clientY ?? 0) - startY > PULL_DISTANCE) refresh();
    }

    scroller.addEventListener('touchstart', startPull, options);
    scroller.addEventListener('touchend', endPull, options);
    return () => controller.abort();
  }, []);

  return (
    <div ref={elementRef}>{refreshing && <ActivityIndicator color={tintColor} style={styles.spinner} />}</div>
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
