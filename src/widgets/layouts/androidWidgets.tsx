import { Box, Column, Image, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  openURL,
  padding,
  paddingAll,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { ForecastEntry } from '../TimelineEntry';
import { INITIAL_LAYOUT_PROPS, type LayoutHour, type LayoutProps } from './LayoutProps';

/** `image` is a drawable's name or a file URI. */
type Hour = LayoutHour<string>;

/**
 * Compiled to a string and run outside the app: only @expo/ui's exports are in scope.
 * Android's renderer ignores weights and spacing arrangements, so widths are computed from the widget's size.
 */
function WeatherLayout({ entry, colors, url }: LayoutProps<string>, environment: WidgetEnvironment) {
  'widget';
  const margin = 12;
  const minWideWidth = 250;
  const widgetWidth = environment.widgetSize ? environment.widgetSize.width : 140;
  const contentWidth = Math.floor(widgetWidth - 2 * margin);

  function renderText(
    text: string,
    fontSize: number,
    fontWeight: 'normal' | 'bold',
    color: string = colors.text,
  ) {
    return (
      <Text color={color} maxLines={1} style={{ fontSize, fontWeight }}>
        {text}
      </Text>
    );
  }

  function renderSymbol(hour: Hour, sideLength: number) {
    return (
      <Image
        source={{ uri: hour.image }}
        contentDescription={hour.spokenLabel}
        modifiers={[size(sideLength, sideLength)]}
      />
    );
  }

  function renderBars(hour: Hour) {
    return (
      <Row verticalAlignment="bottom">
        {[5, 8, 11].map((height, barIndex) => (
          <Box key={height} modifiers={[padding(0, 0, 1, 0)]}>
            <Box
              modifiers={[
                size(3, height),
                background(barIndex < hour.filledBarCount ? hour.agreementColor : colors.emptyBar),
                cornerRadius(1),
              ]}
            />
          </Box>
        ))}
      </Row>
    );
  }

  function renderBadge({ currentHour, shortAgreementLabel }: ForecastEntry<Hour>) {
    return (
      <Row
        verticalAlignment="center"
        modifiers={[background(colors.badge), cornerRadius(12), padding(9, 3, 9, 3)]}
      >
        {renderBars(currentHour)}
        <Spacer modifiers={[width(4)]} />
        {renderText(shortAgreementLabel, 12, 'bold', currentHour.agreementColor)}
      </Row>
    );
  }

  function renderUpdateLabel({ updateLabel, isStale }: ForecastEntry<Hour>) {
    return renderText(
      updateLabel,
      11,
      isStale ? 'bold' : 'normal',
      isStale ? colors.warning : colors.secondaryText,
    );
  }

  function renderSmall(forecast: ForecastEntry<Hour>) {
    return (
      <Column>
        <Row verticalAlignment="center">
          <Column modifiers={[width(contentWidth - 36)]}>
            {renderText(forecast.title, 14, 'bold')}
            {renderText(forecast.hourName, 11, 'normal', colors.secondaryText)}
          </Column>
          {renderSymbol(forecast.currentHour, 36)}
        </Row>
        {renderText(forecast.currentHour.temperature, 38, 'normal')}
        {renderBadge(forecast)}
        {renderUpdateLabel(forecast)}
      </Column>
    );
  }

  function renderWide(forecast: ForecastEntry<Hour>) {
    const badgeAreaWidth = 116;
    return (
      <Column>
        <Row verticalAlignment="center" modifiers={[padding(0, 0, 0, 6)]}>
          <Column modifiers={[width(contentWidth - badgeAreaWidth)]}>
            {renderText(forecast.title, 15, 'bold')}
            {renderText(`${forecast.hourName} · ${forecast.currentHour.temperature}`, 13, 'bold')}
          </Column>
          <Column horizontalAlignment="end" modifiers={[width(badgeAreaWidth)]}>
            {renderBadge(forecast)}
            {renderUpdateLabel(forecast)}
          </Column>
        </Row>
        <Row modifiers={[fillMaxWidth()]}>
          {forecast.nextHours.map((hour, hourIndex) => (
            <Column
              key={hourIndex}
              horizontalAlignment="center"
              modifiers={[width(Math.floor(contentWidth / forecast.nextHours.length))]}
            >
              {renderText(hour.label, 12, 'normal', colors.secondaryText)}
              {renderSymbol(hour, 32)}
              {renderText(hour.temperature, 15, 'bold')}
              {renderBars(hour)}
            </Column>
          ))}
        </Row>
      </Column>
    );
  }

  function renderContent() {
    if (entry.kind === 'forecast')
      return widgetWidth >= minWideWidth ? renderWide(entry) : renderSmall(entry);
    return (
      <Column>
        {renderText(entry.title, 15, 'bold')}
        <Text color={colors.secondaryText} style={{ fontSize: 13 }}>
          {entry.message}
        </Text>
      </Column>
    );
  }

  const modifiers = [fillMaxSize(), background(colors.gradientBottom), cornerRadius(22), paddingAll(margin)];
  if (url) modifiers.push(openURL(url));
  return (
    <Box contentAlignment="centerStart" modifiers={modifiers}>
      {renderContent()}
    </Box>
  );
}

/** Two entries in the widget picker with one layout, which follows the width when a widget is resized. */
export const weatherWidgets = ['WeatherNow', 'WeatherHours'].map((name) =>
  createWidget<LayoutProps<string>>(name, WeatherLayout, INITIAL_LAYOUT_PROPS),
);
