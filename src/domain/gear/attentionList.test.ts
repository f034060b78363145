import { buildEntryWithItem } from '../../../test/scenarios';
import { listAttentionRows } from './attentionList';
import { buildGearMatrix } from './gearMatrix';

function listRows(fieldsList) {
  const entries = fieldsList.map(fields => buildEntryWithItem({ craftId: 'craft', ...fields }));
  return listAttentionRows(buildGearMatrix(entries, '2027-03-10', 30).rows, ['craft']);
}

it('lists the worst entry first', () => {
  const rows = listRows([
    { name: 'Undated', hasExpiry: true },
    { name: 'Blank', quantity: 0, countedAt: null },
    { name: 'Almost full', quantity: 5 },
    { name: 'Missing', quantity: 0 },
    { name: 'Due later', expiresAt: '2027-03-30' },
    { name: 'Due soon', expiresAt: '2027-03-11' },
    { name: 'Expired', expiresAt: '2027-03-09' },
    { name: 'Full' },
  ]);

  expect(rows.map(({ entry }) => entry.name)).toEqual([
    'Expired',
    'Due soon',
    'Due later',
    'Missing',
    'Almost full',
    'Blank',
    'Undated',
  ]);
});

it('joins the entries of one craft that are not counted', () => {
  expect(listRows(Array(3).fill({ quantity: 0, countedAt: null }))).toMatchObject([
    { entryCount: 3 },
  ]);
});
