import { bindUnitsToNumbers } from '../bindUnitsToNumbers';

test('binds units and Finnish clock times', () => {
  expect(bindUnitsToNumbers('6 m/s, 16 % klo 8.00')).toBe('6\u00A0m/s, 16\u00A0% klo\u00A08.00');
});

test('leaves a word that starts like a unit', () => {
  expect(bindUnitsToNumbers('3 sources, 2 hours')).toBe('3 sources, 2 hours');
});
