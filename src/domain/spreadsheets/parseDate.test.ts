import { detectDateOrder, parseDate } from './parseDate';

it.each([
  ['2028-04-03', '2028-04-03'],
  ['2028/4/3', '2028-04-03'],
  ['2028-04-03T00:00:00Z', '2028-04-03'],
  ['3 Apr 2028', '2028-04-03'],
  ['3-Apr-28', '2028-04-03'],
  ['03APR2028', '2028-04-03'],
  ['Monday, April 3rd, 2028', '2028-04-03'],
  ['3 Sept 2028', '2028-09-03'],
  ['46846', '2028-04-03'],
  ['04/2028', '2028-04-30'],
  ['2028-02', '2028-02-29'],
  ['Apr 2028', '2028-04-30'],
  ['Apr-28', '2028-04-30'],
])('reads %s as %s in either order', (text, expectedDate) => {
  expect(parseDate(text)).toEqual({ DAY_FIRST: expectedDate, MONTH_FIRST: expectedDate });
});

it.each(['3.4.2028', '03/04/28', '3/4/2028 12:00 AM'])('reads %s in both orders', text => {
  expect(parseDate(text)).toEqual({ DAY_FIRST: '2028-04-03', MONTH_FIRST: '2028-03-04' });
});

it.each(['31/02/2028', '2028', '04/28', '28-Apr', '3/4/202', '1899-12-30', 'soon', '< 04/2028'])(
  'reads no date from %s',
  text => {
    expect(parseDate(text)).toEqual({ DAY_FIRST: null, MONTH_FIRST: null });
  },
);

it.each([
  ['DAY_FIRST', ['03/04/2028', '31/03/2029']],
  ['MONTH_FIRST', ['03/04/2028', '03/31/2029']],
  [null, ['03/04/2028', '2029-03-31']],
  [null, ['03/04/2028', '31/03/2029', '03/31/2029']],
])('detects the order %s from %j', (expectedOrder, texts) => {
  expect(detectDateOrder(texts).order).toBe(expectedOrder);
});

it('needs no answer if day and month are equal', () => {
  expect(detectDateOrder(['03/03/2028']).order).not.toBeNull();
});
