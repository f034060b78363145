import { buildChecklistDoc } from '../../../test/builders';
import { assignUniqueNames, getUniqueChecklistName } from './checklistNames';

it('truncates a long name so that its suffix fits in 80 characters', () => {
  expect(getUniqueChecklistName('x'.repeat(90), ['x'.repeat(80)])).toBe(`${'x'.repeat(76)} (2)`);
});

it('does not split a surrogate pair', () => {
  expect(getUniqueChecklistName(`${'x'.repeat(79)}🚢`, [])).toBe('x'.repeat(79));
});

it('numbers the checklist with the greater id when two have the same name', () => {
  const checklists = [buildChecklistDoc({ id: 'b' }), buildChecklistDoc({ id: 'a' })];

  expect(assignUniqueNames(checklists)).toMatchObject([
    { id: 'a', name: 'Weekly checks' },
    { id: 'b', name: 'Weekly checks (2)' },
  ]);
});
