import { MALAGA, MARIEHAMN, OSLO } from '../../../dev/samplePlaces';
import { isInFinlandRegion, isInRegion, type Region } from '../region';

const REGIONS: Region[] = ['worldwide', 'nordicBaltic', 'finland'];

describe('isInFinlandRegion', () => {
  test.each([
    ['Mariehamn', 60.0973, 19.9348, 'AX', true],
    ['Mariehamn', 60.0973, 19.9348, '', true],
    ['Utö', 59.7811, 21.3697, '', true],
    ['Bengtskär', 59.7234, 22.4992, '', true],
    ['the middle of the Gulf of Finland', 59.85, 24.85, '', true],
    ['the Bothnian Sea', 61.8, 20.23, '', false],
    ['the northern Baltic Proper', 59.25, 21, '', false],
    ['Tallinn', 59.437, 24.7536, 'EE', false],
    ['Tallinn', 59.437, 24.7536, '', false],
    ['Haparanda', 65.8355, 24.1368, 'SE', false],
    ['Haparanda', 65.8355, 24.1368, '', true],
    ['Tornio', 65.8481, 24.1466, '', true],
    ['Vyborg', 60.71, 28.75, '', false],
    ['Grisslehamn', 60.1, 18.81, '', false],
    ['Varangerfjord', 70.1, 28.9, '', false],
  ])('%s (%d, %d) with country code "%s" is %s', (_name, lat, lon, countryCode, expected) => {
    expect(isInFinlandRegion({ lat, lon, countryCode })).toBe(expected);
  });
});

describe('isInRegion', () => {
  test.each([
    ['Mariehamn', MARIEHAMN, REGIONS],
    ['a Finnish sea place', { lat: 59.85, lon: 24.85, countryCode: '' }, REGIONS],
    ['Oslo', OSLO, ['worldwide', 'nordicBaltic']],
    ['Málaga', MALAGA, ['worldwide']],
  ])('lists the regions of %s', (_name, position, expected) => {
    expect(REGIONS.filter((region) => isInRegion(position, region))).toEqual(expected);
  });
});
