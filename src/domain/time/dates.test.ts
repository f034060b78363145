import { addMonths, formatCompactDate, isCalendarDate } from './dates';

it.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['01/03/2027', false],
])('isCalendarDate("%s") is %s', (text, expectedResult) => {
  expect(isCalendarDate(text)).toBe(expectedResult);
});

it.each([
  ['2027-12-01', '1 Dec'],
  ['2026-12-01', '1 Dec 2026'],
])('in 2027, the compact form of %s is "%s"', (date, expectedText) => {
  expect(formatCompactDate(date, '2027-03-10')).toBe(expectedText);
});
