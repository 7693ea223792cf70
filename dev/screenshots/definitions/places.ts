import type { Translate } from '../../../src/localization/translator';
import { dragTouch } from '../../browser/dragTouch';
import { getCenter } from '../../browser/locatorGeometry';
import type { AppPage } from '../../browser/openApp';
import { DELHI, MARIEHAMN, SAMPLE_PLACES, TAMPERE, UTSJOKI } from '../../samplePlaces';
import type { Screenshot } from '../Screenshot';

const manager = { path: '/places', places: SAMPLE_PLACES.slice(0, 4) };

function pressButton({ page }: AppPage, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function typeSearch(text: string) {
  return ({ page }: AppPage, translate: Translate) =>
    page.getByLabel(translate('places.search.label')).fill(text);
}

function addFirstResult(text: string) {
  return async (app: AppPage, translate: Translate) => {
    await typeSearch(text)(app, translate);
    await app.page
      .getByRole('button', { name: new RegExp(`^${text}`) })
      .first()
      .click();
  };
}

function switchLocationOn({ page }: AppPage) {
  return page.getByRole('switch').click();
}

export const screenshots: Screenshot[] = [
  { name: 'emptyStart' },
  {
    name: 'emptyStart-denied',
    scenario: 'locationDenied',
    prepare: (app, translate) => pressButton(app, translate('location.useLocation')),
  },
  {
    name: 'emptyStart-damagedStorage',
    prepare: async ({ page, restart }) => {
      await page.evaluate(() => localStorage.setItem('kolme.places', '{"state":'));
      await restart();
    },
  },
  { name: 'places-empty', path: '/places' },
  {
    name: 'places-list',
    ...manager,
    prepare: async (app) => {
      await switchLocationOn(app);
      // The new card renders below the manager, which delays the rows' layout after a resize.
      await app.page.waitForTimeout(3000);
    },
  },
  {
    name: 'places-longNames',
    path: '/places',
    places: [
      { ...UTSJOKI, name: 'Mummolan kesämökki Tenojoen rannalla' },
      { ...TAMPERE, name: 'Äteritsiputeritsipuolilautatsijänkä' },
      MARIEHAMN,
      DELHI,
    ],
    settings: { units: { temperature: 'fahrenheit', wind: 'mph' } },
    isFullHeight: true,
  },
  { name: 'places-offline', ...manager, scenario: 'offline' },
  { name: 'places-locationOff', ...manager, scenario: 'locationOff', prepare: switchLocationOn },
  {
    name: 'places-locationTimeout',
    ...manager,
    scenario: 'locationTimeout',
    prepare: async (app, translate) => {
      await switchLocationOn(app);
      await app.page.getByText(translate('location.problem.timeout')).waitFor();
    },
  },
  {
    name: 'places-swipe',
    ...manager,
    prepare: async ({ page }, translate) => {
      const { y } = await getCenter(page.getByRole('button', { name: /^Málaga, Andalusia/ }));
      await dragTouch(page, { x: 300, y }, { x: 100, y });
      await page
        .getByRole('button', { name: translate('places.renameNamed', { name: 'Málaga' }) })
        .click({ trial: true });
    },
  },
  {
    name: 'places-undo',
    ...manager,
    prepare: async (app, translate) => {
      await pressButton(app, translate('places.edit'));
      await pressButton(app, translate('places.deleteNamed', { name: 'Helsinki' }));
      // The rows below slide up.
      await app.page.waitForTimeout(1000);
    },
  },
  {
    name: 'places-rename',
    ...manager,
    prepare: async (app, translate) => {
      await pressButton(app, translate('places.edit'));
      await pressButton(app, translate('places.renameNamed', { name: 'Tampere' }));
    },
  },
  { name: 'places-search', ...manager, prepare: typeSearch('Ma') },
  { name: 'places-search-coordinates', ...manager, prepare: typeSearch('59,78 21,37') },
  { name: 'places-search-outOfRange', ...manager, prepare: typeSearch('95.2, 21.37') },
  { name: 'places-search-noMatch', ...manager, prepare: typeSearch('Tampereeee') },
  { name: 'places-search-offline', ...manager, scenario: 'offline', prepare: typeSearch('Oulu') },
  { name: 'places-search-failed', ...manager, scenario: 'failingProviders', prepare: typeSearch('Oulu') },
  { name: 'places-search-duplicate', ...manager, prepare: addFirstResult('Tampere') },
  { name: 'places-search-limit', path: '/places', places: SAMPLE_PLACES, prepare: addFirstResult('Espoo') },
];
