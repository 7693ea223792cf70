import { HELSINKI, MALAGA, TAMPERE } from '../../samplePlaces';
import type { Screenshot } from '../Screenshot';

const places = [TAMPERE, MALAGA, HELSINKI];

export const screenshots: Screenshot[] = [
  {
    name: 'settings',
    path: '/settings',
    places,
    settings: { hiddenSections: ['roadWeather'] },
    isFullHeight: true,
  },
  { name: 'settings-last-source', path: '/settings', places, settings: { consensusSources: ['metno'] } },
  { name: 'settings-quick-views', path: '/settings/quick-views', isFullHeight: true },
  { name: 'settings-language', path: '/settings/language' },
  { name: 'settings-widget', path: '/settings/widget', places, isFullHeight: true },
  { name: 'settings-widget-no-place', path: '/settings/widget' },
  { name: 'settings-widget-no-forecast', path: '/settings/widget', places, scenario: 'offline' },
  {
    name: 'settings-widget-loading',
    path: '/settings/widget',
    places,
    scenario: 'slowSource',
    showsLoading: true,
  },
  {
    name: 'settings-widget-stale',
    path: '/settings/widget',
    places,
    prepare: async ({ page, restart }, translate) => {
      await page.getByText(translate('widgets.lockScreen'), { exact: true }).waitFor();
      await restart({ path: '/settings/widget', scenario: 'offline', time: '2026-09-24T03:10:00Z' });
    },
  },
  { name: 'settings-about', path: '/settings/about', isFullHeight: true },
];
