import { DELHI, MALAGA, SAMPLE_PLACES, TAMPERE, UTSJOKI } from '../../samplePlaces';
import type { Screenshot } from '../Screenshot';

const places = SAMPLE_PLACES.slice(0, 4);
const TABLE_PATH = '/place/tampere/compare';

export const screenshots: Screenshot[] = [
  { name: 'card', places },
  {
    name: 'card-full',
    places,
    isFullHeight: true,
    prepare: ({ page }) => page.locator('[aria-expanded]').nth(3).click(),
  },
  { name: 'card-winter', places: [UTSJOKI], time: '2027-01-10T10:20:00Z', isFullHeight: true },
  {
    name: 'card-fractional-zone',
    places: [DELHI],
    settings: { units: { temperature: 'fahrenheit', wind: 'mph' } },
  },
  { name: 'card-low-agreement', places, scenario: 'lowAgreement' },
  { name: 'card-slow-source', places: [MALAGA], scenario: 'slowSource', showsLoading: true },
  {
    name: 'card-loading',
    places,
    scenario: 'slowSource',
    settings: { consensusSources: ['metno'] },
    showsLoading: true,
  },
  { name: 'card-failed-source', places, scenario: 'failingSource' },
  { name: 'card-single-source', places, settings: { consensusSources: ['openmeteo'] } },
  { name: 'card-uncovered', places: [MALAGA], settings: { consensusSources: ['fmi'] } },
  {
    name: 'card-offline',
    places: [MALAGA, TAMPERE],
    prepare: ({ restart }) => restart({ scenario: 'offline', time: '2026-09-23T11:40:00Z' }),
  },
  {
    name: 'card-stale',
    places,
    prepare: ({ restart }) => restart({ scenario: 'offline', time: '2026-09-24T05:00:00Z' }),
  },
  { name: 'card-no-connection', places, scenario: 'offline' },
  { name: 'compare', places, path: TABLE_PATH },
  { name: 'compare-later-day', places, path: `${TABLE_PATH}?day=20725` },
  { name: 'compare-two-sources', places, path: '/place/malaga/compare' },
];
