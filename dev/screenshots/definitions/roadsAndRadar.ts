import type { Place } from '../../../src/domain/place';
import type { Translate } from '../../../src/localization/translator';
import type { AppPage } from '../../browser/openApp';
import { SAMPLE_STATIONS } from '../../fakes/roadWeatherFake';
import { HELSINKI, MARIEHAMN, TAMPERE, UTSJOKI } from '../../samplePlaces';
import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

type Options = Omit<Screenshot, 'name'>;

const ROW_MOUNT_MS = 2000;
const RADAR_PATH = '/place/tampere/view/radar';

/** A row's label ends with the loading text until its measurements arrive. */
async function waitForRows({ page }: AppPage, translate: Translate) {
  await page.waitForTimeout(ROW_MOUNT_MS);
  await page
    .getByTestId('road-station-row')
    .and(page.getByLabel(translate('common.loading')))
    .first()
    .waitFor({ state: 'hidden' });
}

function defineRoadScreenshots(variant: string, place: Place, options: Options = {}): Screenshot[] {
  return [
    {
      name: `roads-${variant}-card`,
      places: [place],
      settings: { hiddenSections: ['quickView', 'hourly', 'daily'] },
      isFullHeight: true,
      prepare: waitForRows,
      ...options,
    },
    {
      name: `roads-${variant}-map`,
      places: [place],
      path: `/place/${place.id}/roads`,
      prepare: waitForRows,
      ...options,
    },
  ];
}

function defineSheetScreenshot(variant: string, stationId: number, options: Options = {}): Screenshot {
  const path = `/place/tampere/roads?stationId=${stationId}`;
  return { name: `roads-sheet-${variant}`, places: [TAMPERE], path, prepare: waitForRows, ...options };
}

export const screenshots: Screenshot[] = [
  ...defineRoadScreenshots('autumn', TAMPERE),
  ...defineRoadScreenshots('winter', HELSINKI, { scenario: 'inSeason' }),
  ...defineRoadScreenshots('january-night', TAMPERE, { time: '2027-01-20T04:50:00Z' }),
  ...defineRoadScreenshots('island', MARIEHAMN),
  ...defineRoadScreenshots('empty', UTSJOKI),
  ...defineRoadScreenshots('failed', TAMPERE, { scenario: 'failingProviders' }),
  {
    name: 'roads-zoomed-map',
    places: [TAMPERE],
    path: '/place/tampere/roads',
    scenario: 'inSeason',
    prepare: async (app, translate) => {
      await waitForRows(app, translate);
      await app.page.getByLabel(translate('map.zoomIn')).click();
    },
  },
  ...Object.entries(SAMPLE_STATIONS).map(([variant, { id }]) => defineSheetScreenshot(variant, id)),
  defineSheetScreenshot('winter', SAMPLE_STATIONS.secondWorking.id, { scenario: 'inSeason' }),
  {
    name: 'roads-sheet-offline',
    places: [TAMPERE],
    path: '/place/tampere/roads',
    prepare: async (app, translate) => {
      await waitForRows(app, translate);
      await app.restart({
        path: `/place/tampere/roads?stationId=${SAMPLE_STATIONS.working.id}`,
        scenario: 'offline',
        time: '2026-09-23T11:50:00Z',
      });
      await waitForRows(app, translate);
    },
  },

  ...defineQuickViewScreenshots('radar', 'inland'),
  ...defineQuickViewScreenshots('radar', 'coast', { place: HELSINKI }),
  ...defineQuickViewScreenshots('radar', 'north', { place: UTSJOKI }),
  ...defineQuickViewScreenshots('radar', 'failed', { scenario: 'failingProviders' }),
  {
    name: 'radar-scrubbed-detail',
    places: [TAMPERE],
    path: RADAR_PATH,
    prepare: ({ page }) => page.getByRole('slider').click(),
  },
  {
    name: 'radar-offline-detail',
    places: [TAMPERE],
    path: RADAR_PATH,
    prepare: ({ restart }) =>
      restart({ path: RADAR_PATH, scenario: 'offline', time: '2026-09-23T13:00:00Z' }),
  },
];
