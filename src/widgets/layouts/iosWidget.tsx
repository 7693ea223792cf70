import {
  AccessoryWidgetBackground,
  Capsule,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  renderingMode,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { ForecastEntry } from '../TimelineEntry';
import { INITIAL_LAYOUT_PROPS, type LayoutHour, type LayoutProps } from './LayoutProps';
import type { SystemSymbol } from './systemSymbols';

type Hour = LayoutHour<SystemSymbol>;

/** Compiled to a string and run by the widget extension: only @expo/ui's exports are in scope. */
function WeatherLayout({ entry, colors, url }: LayoutProps<SystemSymbol>, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const isLockScreen = family === 'accessoryCircular' || family === 'accessoryRectangular';

  function renderText(
    text: string,
    size: number,
    weight: 'regular' | 'medium' | 'bold',
    color: string = colors.text,
  ) {
    return (
      <Text
        modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}
      >
        {text}
      </Text>
    );
  }

  function renderSymbol(hour: Hour, size: number) {
    const mode = renderingMode(isLockScreen ? 'template' : 'original');
    return (
      <Image
        systemName={hour.image}
        size={size}
        color={colors.text}
        modifiers={[mode, frame({ height: size + 4 })]}
      />
    );
  }

  function renderBars(hour: Hour) {
    return (
      <HStack alignment="bottom" spacing={1.5}>
        {[5, 8, 11].map((height, barIndex) => (
          <Capsule
            key={height}
            modifiers={[
              foregroundStyle(barIndex < hour.filledBarCount ? hour.agreementColor : colors.emptyBar),
              frame({ width: 3, height }),
            ]}
          />
        ))}
      </HStack>
    );
  }

  function renderBadge(hour: Hour, label: string) {
    // A tinted Home Screen draws every opaque color as white, which would hide the label.
    const fill = environment.widgetRenderingMode === 'accented' ? colors.emptyBar : colors.badge;
    return (
      <HStack
        spacing={5}
        modifiers={[padding({ horizontal: 9, vertical: 4 }), background(fill, shapes.capsule())]}
      >
        {renderBars(hour)}
        {renderText(label, 12, 'bold', hour.agreementColor)}
      </HStack>
    );
  }

  function renderUpdateLabel({ updateLabel, isStale }: ForecastEntry<Hour>) {
    if (!isStale) return renderText(updateLabel, 11, 'regular', colors.secondaryText);
    // The medium widget's label lies on the light end of the gradient, where amber lacks contrast.
    return renderText(updateLabel, 11, 'bold', family === 'systemMedium' ? colors.text : colors.warning);
  }

  function renderSmall(forecast: ForecastEntry<Hour>) {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack>
          {renderText(forecast.title, 14, 'bold')}
          <Spacer />
          {renderSymbol(forecast.currentHour, 22)}
        </HStack>
        {renderText(forecast.currentHour.temperature, 46, 'medium')}
        <Spacer minLength={0} />
        {renderBadge(forecast.currentHour, forecast.shortAgreementLabel)}
        {renderUpdateLabel(forecast)}
      </VStack>
    );
  }

  function renderMedium(forecast: ForecastEntry<Hour>) {
    return (
      <VStack spacing={0}>
        <HStack alignment="top">
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={4}>
              {renderText(forecast.title, 15, 'bold')}
              {renderText(forecast.currentHour.temperature, 15, 'bold')}
            </HStack>
            {renderUpdateLabel(forecast)}
          </VStack>
          <Spacer />
          {renderBadge(forecast.currentHour, forecast.agreementLabel)}
        </HStack>
        <Spacer minLength={0} />
        <HStack spacing={0}>
          {forecast.nextHours.map((hour, hourIndex) => (
            <VStack key={hourIndex} spacing={3} modifiers={[frame({ maxWidth: 80 })]}>
              {renderText(hour.label, 12, 'medium', colors.secondaryText)}
              {renderSymbol(hour, 20)}
              {renderText(hour.temperature, 15, 'bold')}
              {renderBars(hour)}
            </VStack>
          ))}
        </HStack>
      </VStack>
    );
  }

  function renderCircular() {
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        {entry.kind === 'message' ? (
          <Image systemName="arrow.clockwise" size={20} />
        ) : (
          <VStack spacing={0}>
            {renderSymbol(entry.currentHour, 16)}
            {renderText(entry.currentHour.temperature, 18, 'bold')}
            {entry.isStale && <Image systemName="clock.badge.exclamationmark" size={10} />}
          </VStack>
        )}
      </ZStack>
    );
  }

  function renderRectangular(forecast: ForecastEntry<Hour>) {
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={6}>
          {renderSymbol(forecast.currentHour, 18)}
          {renderText(forecast.currentHour.temperature, 22, 'bold')}
          <Spacer />
        </HStack>
        {renderText(forecast.title, 13, 'bold')}
        {renderText(forecast.isStale ? forecast.updateLabel : forecast.agreementLabel, 13, 'regular')}
      </VStack>
    );
  }

  function renderContent() {
    if (family === 'accessoryCircular') return renderCircular();
    if (entry.kind === 'message') {
      return (
        <VStack alignment="leading" spacing={2}>
          {renderText(entry.title, 15, 'bold')}
          <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.secondaryText)]}>{entry.message}</Text>
        </VStack>
      );
    }
    if (family === 'accessoryRectangular') return renderRectangular(entry);
    return family === 'systemMedium' ? renderMedium(entry) : renderSmall(entry);
  }

  function getSpokenLabel() {
    if (entry.kind === 'message') return `${entry.title}. ${entry.message}`;
    const hourLabels = family === 'systemMedium' ? entry.nextHours.map((hour) => hour.spokenLabel) : [];
    return [entry.spokenLabel].concat(hourLabels).join('. ');
  }

  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.gradientTop, colors.gradientBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  const modifiers = [
    containerBackground(isLockScreen ? 'transparent' : gradient, 'widget'),
    accessibilityElement('ignore'),
    accessibilityLabel(getSpokenLabel()),
  ];
  // iOS 16 has neither content margins nor a container background.
  if (!isLockScreen && !environment.widgetContentMargins) {
    modifiers.unshift(padding({ all: 16 }), frame({ maxWidth: 1000, maxHeight: 1000 }), background(gradient));
  }
  if (url) modifiers.push(widgetURL(url));
  return <ZStack modifiers={modifiers}>{renderContent()}</ZStack>;
}

export const weatherWidget = createWidget<LayoutProps<SystemSymbol>>(
  'Weather',
  WeatherLayout,
  INITIAL_LAYOUT_PROPS,
);
