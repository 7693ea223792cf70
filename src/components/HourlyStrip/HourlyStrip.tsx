import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { PlaceForecast } from '../../domain/placeForecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useTextScale } from '../../hooks/useScaledWidth';
import { radius } from '../../styles/tokens';
import { SectionHeading } from '../SectionHeading/SectionHeading';
import { Skeleton } from '../Skeleton/Skeleton';
import { HourPill } from './HourPill';
import { styles } from './HourlyStrip.styles';

const HOUR_COUNT = 48;
const SKELETON_PILL_COUNT = 7;
const PILL_WIDTH = 58;
const PILL_PICTURE_HEIGHT = 94;
const PILL_TEXT_HEIGHT = 56;

interface HourlyStripProps {
  forecast: PlaceForecast;
  onCompare: () => void;
}

export function HourlyStrip({ forecast, onCompare }: HourlyStripProps) {
  const { translate } = useLocalizer();
  const textScale = useTextScale();
  const width = PILL_WIDTH * textScale;
  const height = PILL_PICTURE_HEIGHT + PILL_TEXT_HEIGHT * textScale;
  const hours = useMemo(() => forecast.hours.slice(0, HOUR_COUNT), [forecast.hours]);
  const [currentHour] = hours;

  return (
    <View>
      <SectionHeading
        title={translate('card.hourlyTitle')}
        link={{ label: translate('card.compare'), onPress: onCompare }}
      />
      <View style={[styles.strip, { height }]}>
        {currentHour && forecast.status === 'ready' ? (
          <FlashList
            testID="hourly-strip"
            horizontal
            nestedScrollEnabled
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
            data={hours}
            keyExtractor={(hour) => String(hour.time)}
            getItemType={(_, index) => (index === 0 ? 'current' : 'later')}
            // When an hour passes, the list must show the new first hour and not follow the old items.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <HourPill
                hour={item}
                currentHourTime={currentHour.time}
                enabledSourceIds={forecast.enabledSourceIds}
                isAgreementPending={forecast.isAgreementPending}
                width={width}
                height={height}
              />
            )}
          />
        ) : (
          <View style={[styles.content, styles.skeletons]}>
            {Array.from({ length: SKELETON_PILL_COUNT }, (_, pillIndex) => (
              <Skeleton key={pillIndex} width={width} height={height} borderRadius={radius.main} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
