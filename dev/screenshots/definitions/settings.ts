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
  { name: 'settings-about', path: '/settings/about', isFullHeight: true },
];
