import { buildCheckItem, buildDefect } from '../../../test/builders';
import { listBoatChecks, selectLinkableDefects } from './boatAnswers';

it('keeps an answer after a merge changes the id of its check', () => {
  const check = buildCheckItem({ aliasIds: ['previous-id'] });

  expect(listBoatChecks([check], [], { 'previous-id': 'FAULT' })[0].outcome).toBe('FAULT');
});

it.each([
  [true, 0],
  [false, 1],
])('for a check with isEnabled=%s, offers %i of its defects for linking', (isEnabled, count) => {
  const check = buildCheckItem({ isEnabled });
  const defects = [buildDefect({ checkItemId: check.id })];

  expect(selectLinkableDefects(defects, [check])).toHaveLength(count);
});
