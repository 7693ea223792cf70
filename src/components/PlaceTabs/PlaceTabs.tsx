import { LinearGradient } from 'expo-linear-gradient';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { clamp } from '../../domain/numbers';
import type { Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './PlaceTabs.styles';

const FADE_COLORS = [`${colors.background}00`, colors.background] as const;

interface PlaceTabsProps {
  places: readonly Place[];
  selectedId: string;
  onSelect: (placeId: string) => void;
}

export function PlaceTabs({ places, selectedId, onSelect }: PlaceTabsProps) {
  const { translate } = useLocalizer();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [pillLayouts, setPillLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = pillLayouts[selectedId];

  // Centres the selected pill. The three layouts arrive in any order, and a scroll stops at `contentWidth`.
  useEffect(() => {
    if (!selectedLayout || viewportWidth === 0) return;
    const margin = Math.max(0, viewportWidth - selectedLayout.width) / 2;
    scrollViewRef.current?.scrollTo({ x: clamp(selectedLayout.x - margin, 0, contentWidth) });
  }, [selectedLayout, viewportWidth, contentWidth]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        {places.map(({ id, name, isCurrentLocation }) => {
          const isSelected = id === selectedId;
          const color = isSelected ? colors.textInverse : colors.text;
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isSelected}
              aria-label={isCurrentLocation ? translate('card.currentLocation', { name }) : name}
              style={styles.target}
              onLayout={({ nativeEvent: { layout } }) =>
                setPillLayouts((layouts) => ({ ...layouts, [id]: layout }))
              }
              onPress={() => {
                playSelectionHaptic();
                onSelect(id);
              }}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                {isCurrentLocation && <Navigation size={13} color={color} />}
                <AppText
                  variant="label"
                  weight={isSelected ? 'bold' : 'medium'}
                  color={color}
                  numberOfLines={1}
                  style={styles.name}
                >
                  {name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      <LinearGradient colors={FADE_COLORS} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.fade} />
    </View>
  );
}
