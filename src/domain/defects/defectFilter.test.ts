import { buildDefect } from '../../../test/builders';
import { createDefectPredicate, EMPTY_DEFECT_FILTER } from './defectFilter';

const defect = {
  ...buildDefect({ title: 'Løs hook', notes: 'Worn by 50%', workOrderNo: '26/001234' }),
  departmentName: 'Deck',
  craftName: 'LB1',
};

it.each([
  ['LØS', true],
  ['50%', true],
  ['deck', true],
  ['26/0012', true],
  [' worn  hook ', true],
  ['h_ok', false],
  ['h%k', false],
  ['hook engine', false],
])('the search "%s" gives %s', (searchText, expectedResult) => {
  expect(createDefectPredicate({ ...EMPTY_DEFECT_FILTER, searchText })(defect)).toBe(
    expectedResult,
  );
});
