import { createFakeGeocoder } from '../../../../test/fakes/geocoderFake';
import { searchByName } from '../searchByName';

jest.useFakeTimers();

async function findPlaces(query: string, geocoder = createFakeGeocoder('default')) {
  const search = searchByName(geocoder, query, 'en');
  await jest.runAllTimersAsync();
  return (await search).map(({ name, countryCode }) => `${name} ${countryCode}`);
}

test.each([
  ['Paris, Fr', ['Paris FR']],
  ['paris france', ['Paris FR']],
  ['Paris,ile', ['Paris FR']],
  ['London,', ['London GB', 'London CA']],
  ['London, Ontario, Can', ['London CA']],
  ['New York US', ['New York US']],
  ['Pyhäjärvi, North', ['Pyhäjärvi FI', 'Pyhäjärvi FI']],
  ['Paris, Texas', []],
  [', ,', []],
  ['🌧️ ☀️', []],
])('"%s" finds %j', async (query, expectedPlaces) => {
  expect(await findPlaces(query)).toEqual(expectedPlaces);
});

test.each(['New York', 'Xyzzy'])('"%s" takes one request', async (query) => {
  const geocoder = createFakeGeocoder('default');
  const searchPlaces = jest.spyOn(geocoder, 'searchPlaces');

  await findPlaces(query, geocoder);

  expect(searchPlaces).toHaveBeenCalledTimes(1);
});
