import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PlacePagerProps } from '../interfaces/PlatformComponents';

export function NativePlacePager({ selectedIndex, onSelect, children }: PlacePagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const visibleIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (selectedIndex === visibleIndexRef.current) return;
    // An animation across several pages would pass cards that are not mounted.
    if (Math.abs(selectedIndex - visibleIndexRef.current) === 1) pagerRef.current?.setPage(selectedIndex);
    else pagerRef.current?.setPageWithoutAnimation(selectedIndex);
    visibleIndexRef.current = selectedIndex;
  }, [selectedIndex]);

  return (
    <PagerView
      ref={pagerRef}
      testID="place-pager"
      style={styles.pager}
      initialPage={selectedIndex}
      onPageSelected={({ nativeEvent }) => {
        visibleIndexRef.current = nativeEvent.position;
        onSelect(nativeEvent.position);
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
