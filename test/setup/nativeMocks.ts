jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router's test library installs Reanimated's mock, which lacks part of the API.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Helsinki' }],
  useCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Helsinki' }],
}));
// Jest has no layout engine, so FlashList gets a fixed viewport and item size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
// The native map renders only on a phone. Each part becomes a host element that keeps its props.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class Marker extends Component {
    redraw() {}
    render() {
      return createElement('Marker', this.props);
    }
  }
  return {
    __esModule: true,
    default: 'MapView',
    Circle: 'Circle',
    Overlay: 'Overlay',
    Polygon: 'Polygon',
    Marker,
  };
});
// The pager's commands need a native view.
jest.mock('react-native-pager-view', () => {
  const { Component, createElement } = jest.requireActual('react');
  return class PagerView extends Component {
    setPage() {}
    setPageWithoutAnimation() {}
    render() {
      return createElement('PagerView', this.props);
    }
  };
});
