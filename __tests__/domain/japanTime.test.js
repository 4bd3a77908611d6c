import { toJapanTime } from '../../src/domain/japanTime';

test('the tests run in the time zone of Los Angeles', () => {
  expect(new Date('2027-01-13T03:00Z').getHours()).toBe(19);
});

// The last two are in the DST gap and overlap of Los Angeles.
test.each([
  ['2027-01-13T03:00Z', 'Wednesday 12:00'],
  ['2027-01-13T14:59Z', 'Wednesday 23:59'],
  ['2027-01-13T15:00Z', 'Thursday 00:00'],
  ['2027-03-13T17:00Z', 'Sunday 02:00'],
  ['2027-11-06T16:30Z', 'Sunday 01:30'],
])('%s is %s in Japan', (isoText, expected) => {
  expect(toJapanTime(Date.parse(isoText)).format('dddd HH:mm')).toBe(expected);
});
