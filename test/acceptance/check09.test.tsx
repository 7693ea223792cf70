import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createFakeRoadWeatherClient } from '../../dev/fakes/roadWeatherFake';
import { TAMPERE } from '../../dev/samplePlaces';
import { advanceTime, renderApp } from '../support/renderApp';
import { TEST_TIME } from '../support/testTime';

test('9. Road station: the sheet shows road temperature, slipperiness and the camera timestamp', async () => {
  const roadWeather = createFakeRoadWeatherClient('default');
  jest.spyOn(roadWeather, 'fetchMeasurements').mockResolvedValue([
    { quantity: 'roadTemperature', value: -1.3, time: TEST_TIME },
    { quantity: 'friction', value: 0.45, time: TEST_TIME },
  ]);
  await renderApp({ places: [TAMPERE], services: { roadWeather } });

  await fireEvent.press(screen.getByText('Road 3, Lakalaiva'));
  await advanceTime();
  await advanceTime();

  const sheet = within(screen.getByTestId('sheet'));
  expect(sheet.getByLabelText('Road: minus 1.3 degrees')).toHaveTextContent('Road−1.3°');
  expect(sheet.getByText('Slippery')).toBeOnTheScreen();
  expect(sheet.getByText('Photo 14:13')).toBeOnTheScreen();
});
