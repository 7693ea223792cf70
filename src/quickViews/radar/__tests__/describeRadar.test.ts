import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { MINUTE_MS } from '../../../domain/time';
import { describeNewestFrame, formatFrameAge } from '../describeRadar';

const localizer = createTestLocalizer();

test.each([
  [10, '10 min ago'],
  [60, '1 h ago'],
  [125, '2 h 5 min ago'],
])('formats an age of %d minutes', (ageMinutes, expected) => {
  expect(formatFrameAge(TEST_TIME - ageMinutes * MINUTE_MS, TEST_TIME, localizer)).toBe(expected);
});

test('a frame of 30 minutes ago is current', () => {
  expect(describeNewestFrame(TEST_TIME - 30 * MINUTE_MS, TEST_TIME, localizer)).toEqual({
    isOutdated: false,
    headline: '13:50',
    sentence: 'Scanned 30 min ago. Colours show rain and snow.',
  });
});

test('an older frame is outdated', () => {
  expect(describeNewestFrame(TEST_TIME - 35 * MINUTE_MS, TEST_TIME, localizer)).toEqual({
    isOutdated: true,
    headline: 'Old image',
    sentence: 'The newest image is from 13:45. It doesn’t show the weather now.',
  });
});
