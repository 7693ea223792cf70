import { render, screen } from '@testing-library/react-native';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { jsx, jsxs } from 'react/jsx-runtime';

import { TAMPERE } from '../../../../dev/samplePlaces';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { SOURCE_IDS } from '../../../domain/forecast';
import { HOUR_MS } from '../../../domain/time';
import { buildWidgetTimeline } from '../../../widgets/buildWidgetTimeline';
import { createWidgetPublisher } from '../widgetPublisher';

interface StoredWidget {
  layout: string;
  initialProps: object;
  entries: { date?: Date; props: object }[];
}

jest.mock('expo-linking', () => ({ createURL: (path: string) => `kolme://${path}` }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ localUri: 'symbol_drawable', downloadAsync: async () => undefined }) },
}));
jest.mock('expo-widgets', () => {
  const storedWidgets: StoredWidget[] = [];
  return {
    storedWidgets,
    createWidget: (_name: string, layout: string, initialProps: object) => {
      const widget: StoredWidget = { layout, initialProps, entries: [] };
      storedWidgets.push(widget);
      return {
        updateTimeline: (entries: StoredWidget['entries']) => (widget.entries = entries),
        updateSnapshot: (props: object) => (widget.entries = [{ props }]),
      };
    },
  };
});

const { storedWidgets } = jest.requireMock<{ storedWidgets: [StoredWidget, ...StoredWidget[]] }>(
  'expo-widgets',
);
const [widget] = storedWidgets;
const isIos = Platform.OS === 'ios';

const SMALL = { widgetFamily: 'systemSmall', widgetSize: { width: 160, height: 170 } } as const;
const MEDIUM = { widgetFamily: 'systemMedium', widgetSize: { width: 340, height: 170 } } as const;

/** Publishes 10° for the current hour and one degree more for each later hour. */
async function publishForecast(ageHours = 0) {
  const points = buildHourPoints(60, (hourIndex) => ({ tempC: 10 + hourIndex }));
  const forecast = { fetchedAt: TEST_TIME - ageHours * HOUR_MS, isCovered: true, points };
  const timeline = buildWidgetTimeline({
    place: TAMPERE,
    forecasts: { fmi: forecast, openmeteo: forecast },
    enabledSourceIds: SOURCE_IDS,
    localizer: createTestLocalizer(),
    now: TEST_TIME,
  });
  await createWidgetPublisher().publish(timeline);
  return timeline;
}

/** Runs the compiled layout as the widget runtime does: with only @expo/ui's exports and JSX in scope. */
async function renderLayout(environment: Partial<WidgetEnvironment>, props = widget.entries[0]?.props) {
  const uiModule = isIos ? '@expo/ui/swift-ui' : '@expo/ui/jetpack-compose';
  const scope = {
    ...jest.requireActual(uiModule),
    ...jest.requireActual(`${uiModule}/modifiers`),
    _jsx: jsx,
    _jsxs: jsxs,
  };
  const layout: (...parameters: unknown[]) => ReactElement = new Function(
    ...Object.keys(scope),
    `return ${widget.layout}`,
  )(...Object.values(scope));
  await render(layout(props, environment));
  const nodes = screen.container.queryAll(() => true);
  return {
    texts: nodes.flatMap((node) => node.props.text ?? []),
    images: nodes.flatMap((node) => node.props.systemName ?? node.props.source?.uri ?? []),
    urls: nodes.flatMap((node) => node.props.modifiers ?? []).flatMap((modifier) => modifier.url ?? []),
  };
}

test('the small widget shows the place, temperature, symbol and agreement', async () => {
  await publishForecast();

  const { texts, images } = await renderLayout(SMALL);

  expect(texts).toEqual(expect.arrayContaining(['Tampere', '10°', 'High', 'Updated 14:20']));
  expect(images).toEqual([isIos ? 'cloud.sun.fill' : 'symbol_drawable']);
});

test('the medium widget shows the next 6 hours', async () => {
  await publishForecast();

  const { texts, images } = await renderLayout(MEDIUM);

  expect(texts.slice(-12).join(' ')).toBe('15 11° 16 12° 17 13° 18 14° 19 15° 20 16°');
  expect(images).toHaveLength(6);
});

describe.each([SMALL, MEDIUM])('$widgetFamily', (environment) => {
  test('links to its place', async () => {
    await publishForecast();

    expect((await renderLayout(environment)).urls).toEqual(['kolme:///place/tampere']);
  });

  test('marks data older than 6 hours', async () => {
    await publishForecast(7);

    expect((await renderLayout(environment)).texts).toContain('Outdated · 07:20');
  });

  test('invites the user to add a place before the first launch', async () => {
    const { texts } = await renderLayout(environment, widget.initialProps);

    expect(texts).toEqual(['Kolme', 'Add a place to see its weather here.']);
  });
});

if (isIos) {
  test('iOS receives every entry with its date', async () => {
    const timeline = await publishForecast();

    expect(widget.entries.map(({ date }) => date?.getTime())).toEqual(timeline.map(({ time }) => time));
  });

  test('the props hold no null, which UserDefaults rejects', async () => {
    await publishForecast();

    expect(JSON.stringify(widget.entries, (_key, value) => value ?? null)).not.toContain('null');
  });

  test.each(['accessoryCircular', 'accessoryRectangular'] as const)(
    '%s shows the temperature and symbol',
    async (widgetFamily) => {
      await publishForecast();

      const { texts, images } = await renderLayout({ widgetFamily });

      expect(texts[0]).toBe('10°');
      expect(images).toEqual(['cloud.sun.fill']);
    },
  );

  test('the circular widget marks data older than 6 hours', async () => {
    await publishForecast(7);

    expect((await renderLayout({ widgetFamily: 'accessoryCircular' })).images).toContain(
      'clock.badge.exclamationmark',
    );
  });

  test('the circular widget shows no temperature after the timeline has ended', async () => {
    await publishForecast();

    const { texts } = await renderLayout({ widgetFamily: 'accessoryCircular' }, widget.entries.at(-1)?.props);

    expect(texts).toEqual([]);
  });
} else {
  test('both Android widgets receive the current entry', async () => {
    await publishForecast();

    const expectedWidget = { entries: [{ props: { entry: { hourName: 'Wed 14:00' } } }] };
    expect(storedWidgets).toMatchObject([expectedWidget, expectedWidget]);
  });

  test.each([SMALL, MEDIUM])(
    'an Android widget $widgetSize.width dp wide names the hour it shows',
    async (environment) => {
      await publishForecast();

      expect((await renderLayout(environment)).texts).toContainEqual(expect.stringContaining('Wed 14:00'));
    },
  );
}
