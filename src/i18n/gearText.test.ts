import { formatQuantity } from './gearText';

it.each([
  [1, 'sets', '1 set'],
  [1, 'kits', '1 kit'],
  [2, 'sets', '2 sets'],
  [1, 'glass', '1 glass'],
  [1, '', '1'],
])('formats %i of the unit %j as %j', (quantity, unit, expectedText) => {
  expect(formatQuantity(quantity, unit)).toBe(expectedText);
});
