import { buildDefect } from '../../../test/builders';
import { createDefectPredicate, EMPTY_DEFECT_FILTER } from './defectFilter';

const defect = {
  ...buildDefect({ title: 'Løs hook', notes: 'Worn by 50%', workOrderNo: '26/001234' }),
  departmentName: 'Deck',
  craftName: 'LB 13',
  attachedText: 'Señal lamp on WO-555',
};

it.each([
  ['LØS', true],
  ['50%', true],
  ['deck', true],
  ['26/0012', true],
  [' worn  hook ', true],
  ['LB13', true],
  ['lb 13', true],
  ['LB1', false],
  ['WO555', true],
  ['senal', true],
  ['los', true],
  ['hook 555', true],
  ['h_ok', false],
  ['h%k', false],
  ['hook engine', false],
])('the search "%s" gives %s', (searchText, expectedResult) => {
  expect(createDefectPredicate({ ...EMPTY_DEFECT_FILTER, searchText })(defect)).toBe(
    expectedResult,
  );
});
