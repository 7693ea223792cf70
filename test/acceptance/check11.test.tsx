import { fireEvent, screen } from 'expo-router/testing-library';

import { TAMPERE } from '../../dev/samplePlaces';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

test('11. Quick view memory: Frost is still shown after a restart', async () => {
  await renderApp({ places: [TAMPERE] });
  await fireEvent.press(screen.getByLabelText(/\. Change quick view$/));
  await advanceTime();
  await fireEvent.press(screen.getByLabelText('Frost risk'));

  await restartApp();

  expect(screen.getByLabelText('Frost risk. Change quick view')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tonight: .+ degrees?\. Frost risk: /)).toBeOnTheScreen();
});
