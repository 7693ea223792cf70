import { MALAGA, OSLO, TAMPERE } from '../../dev/samplePlaces';
import { createWidgetRecorder } from '../support/createWidgetRecorder';
import { performAction } from '../support/placesScreen';
import { renderApp } from '../support/renderApp';

test('10. Deleting a place: its widget falls back to the first place', async () => {
  const widgets = createWidgetRecorder();
  await renderApp({
    path: '/places',
    places: [TAMPERE, MALAGA, OSLO],
    settings: { widgetPlaceId: OSLO.id },
    services: { widgets },
  });
  expect(widgets.getCurrentEntry()).toMatchObject({ kind: 'forecast', title: 'Oslo' });

  await performAction(/^Oslo, Norway/, 'delete');

  expect(widgets.getCurrentEntry()).toMatchObject({
    kind: 'forecast',
    title: 'Tampere',
    path: '/place/tampere',
  });
});
