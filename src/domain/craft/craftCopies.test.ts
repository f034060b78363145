import { getNextPosition, listCopies } from './craftCopies';

it.each([
  ['LB1', 'LB2'],
  ['LB 09', 'LB 10'],
  ['Boat 1 forward', 'Boat 2 forward'],
  ['Rescue boat', 'Rescue boat 2'],
  ['x'.repeat(60), `${'x'.repeat(59)}2`],
  [`${'x'.repeat(59)}9`, `${'x'.repeat(58)}10`],
  [`9${'x'.repeat(59)}`, `10${'x'.repeat(58)}`],
])('numbers on from "%s"', (name, expectedName) => {
  expect(getNextPosition({ name, side: 'AFT' }, [name])).toEqual({
    name: expectedName,
    side: 'AFT',
  });
});

it.each([
  ['LB1 Port', 'PORT', 'LB2 Stbd'],
  ['LB1 Stbd', 'STBD', 'LB2 Port'],
  ['Starboard boat 1', 'STBD', 'Port boat 2'],
  ['Support boat 1', 'PORT', 'Support boat 2'],
])('names the copy of "%s" on side %s "%s"', (name, side, expectedName) => {
  expect(getNextPosition({ name, side }, [name]).name).toBe(expectedName);
});

it('alternates the side with the number and skips a name that is in use', () => {
  expect(listCopies({ name: 'LB2', side: 'PORT' }, 3, ['LB1', 'lb3'])).toEqual([
    { name: 'LB2', side: 'PORT' },
    { name: 'LB4', side: 'PORT' },
    { name: 'LB5', side: 'STBD' },
  ]);
});
