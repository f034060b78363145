import { isSameName, sortByName } from './names';

it.each([
  ['ÆRØ', 'ærø'],
  [' MV\u00A0 Aurora ', 'mv aurora'],
  ['ＬＢ１', 'LB1'],
  ['LB\u200B1', 'LB1'],
  ['Ba\u030At', 'Båt'],
])('"%s" is the same name as "%s"', (firstName, secondName) => {
  expect(isSameName(firstName, secondName)).toBe(true);
});

it('sorts numbers by value, whatever the case and spacing', () => {
  const items = [{ name: 'LB10' }, { name: 'lb 3' }, { name: 'LB2' }];

  expect(sortByName(items)).toEqual([{ name: 'LB2' }, { name: 'lb 3' }, { name: 'LB10' }]);
});
