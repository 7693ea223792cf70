import { fireEvent, screen } from 'expo-router/testing-library';

import { MALAGA } from '../../dev/samplePlaces';
import { advanceTime, renderApp } from '../support/renderApp';

const FINLAND_ONLY_TITLES = [
  'Radar',
  'Warnings',
  'Waves',
  'Water temperature',
  'Snow depth',
  'Radiation',
  'Pollen',
];

test('6. Region gating: in Spain the picker disables the Finland-only views and aurora', async () => {
  await renderApp({ places: [MALAGA] });

  await fireEvent.press(screen.getByLabelText('Wind. Change quick view'));
  await advanceTime();

  for (const title of FINLAND_ONLY_TITLES)
    expect(screen.getByLabelText(`${title} Available in Finland`)).toBeDisabled();
  expect(screen.getByLabelText('Aurora Available in the Nordic and Baltic countries')).toBeDisabled();
  expect(screen.getByLabelText('Cloudiness')).toBeEnabled();
});
