import { buildEntryWithItem } from '../../../test/scenarios';
import { planRestAsFull } from './gearCount';

const START_OF_DAY = '2027-03-10T00:00:00.000Z';

it.each([
  ['fills an entry that was never counted', { quantity: 0, countedAt: null }, [], [6]],
  ['keeps a shortage of an earlier day', { quantity: 0 }, [], []],
  ['fills a selected shortage', { quantity: 0 }, ['entry'], [6]],
  [
    'keeps a selected shortage that was counted today',
    { quantity: 0, countedAt: START_OF_DAY },
    ['entry'],
    [],
  ],
  ['confirms a surplus', { quantity: 8 }, [], [8]],
])('%s', (_description, fields, filledIds, expectedQuantities) => {
  const entry = buildEntryWithItem({ id: 'entry', ...fields });

  const counts = planRestAsFull([entry], START_OF_DAY, filledIds);

  expect(counts.map(count => count.quantity)).toEqual(expectedQuantities);
});
