import { fireEvent, screen } from 'expo-router/testing-library';

import { TAMPERE } from '../../dev/samplePlaces';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

test('the chosen quick view survives a restart', async () => {
  await renderApp({ places: [TAMPERE] });
  await fireEvent.press(screen.getByLabelText('Wind. Change quick view'));
  await advanceTime();
  await fireEvent.press(screen.getByLabelText('Air pressure'));

  await restartApp();

  expect(screen.getByLabelText('Air pressure. Change quick view')).toBeOnTheScreen();
});
