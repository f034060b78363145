import { toInstant, toLocalDate } from './localTime';

it.each([
  ['Pacific/Pago_Pago', '2027-03-10T10:59:59.999Z', '2027-03-09'],
  ['Pacific/Pago_Pago', '2027-03-10T11:00:00.000Z', '2027-03-10'],
  ['Pacific/Kiritimati', '2027-03-10T09:59:59.999Z', '2027-03-10'],
  ['Pacific/Kiritimati', '2027-03-10T10:00:00.000Z', '2027-03-11'],
  ['GMT+08:00', '2027-03-10T15:59:59.999Z', '2027-03-10'],
  ['GMT+08:00', '2027-03-10T16:00:00.000Z', '2027-03-11'],
  ['GMT-03:30', '2027-03-10T03:29:59.999Z', '2027-03-09'],
])('in %s, %s falls on %s', (timeZone, instant, expectedDate) => {
  expect(toLocalDate(instant, timeZone)).toBe(expectedDate);
});

it.each([
  ['at UTC-11', 'Pacific/Pago_Pago', '2027-03-10', '08:00', '2027-03-10T19:00:00.000Z'],
  ['at UTC+14', 'Pacific/Kiritimati', '2027-03-10', '08:00', '2027-03-09T18:00:00.000Z'],
  ['at a fixed offset', 'GMT+05:45', '2027-03-10', '08:00', '2027-03-10T02:15:00.000Z'],
  ['before daylight saving', 'Europe/Oslo', '2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  [
    'on the first day of daylight saving',
    'Europe/Oslo',
    '2027-03-28',
    '08:00',
    '2027-03-28T06:00:00.000Z',
  ],
  ['that daylight saving skips', 'Europe/Oslo', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  [
    'that daylight saving repeats',
    'Europe/Oslo',
    '2027-10-31',
    '02:30',
    '2027-10-31T00:30:00.000Z',
  ],
])('converts a local time %s', (_description, timeZone, date, time, expectedInstant) => {
  expect(toInstant(date, time, timeZone)).toBe(expectedInstant);
});
