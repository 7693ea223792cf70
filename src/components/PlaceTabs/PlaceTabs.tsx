import { LinearGradient } from 'expo-linear-gradient';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './PlaceTabs.styles';

/** Leaves part of the previous pill in view. */
const SCROLL_MARGIN = 72;
const FADE_COLORS = [`${colors.background}00`, colors.background] as const;

interface PlaceTabsProps {
  places: readonly Place[];
  selectedId: string;
  onSelect: (placeId: string) => void;
}

export function PlaceTabs({ places, selectedId, onSelect }: PlaceTabsProps) {
  const { translate } = useLocalizer();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pillOffsetsRef = useRef(new Map<string, number>());

  function scrollToPill(placeId: string, animated: boolean) {
    const offset = pillOffsetsRef.current.get(placeId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN), animated });
  }

  useEffect(() => scrollToPill(selectedId, true), [selectedId]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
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
              onLayout={({ nativeEvent }) => {
                pillOffsetsRef.current.set(id, nativeEvent.layout.x);
                if (isSelected) scrollToPill(id, false);
              }}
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
