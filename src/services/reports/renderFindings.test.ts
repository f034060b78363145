import { buildCraft, buildDefect } from '../../../test/builders';
import { printText } from '../../../test/reports';
import {
  buildCraftWithDefect,
  buildCraftWithFlares,
  buildCraftWithInspection,
} from '../../../test/scenarios';

/** LB1 with one finding of each kind but DUE. */
function buildNeglectedCraft() {
  const records = buildCraftWithFlares([{ quantity: 4, expiresAt: '2027-01-31' }]);
  const [craft] = records.craft;
  return {
    ...records,
    craft: [{ ...craft, createdAt: '2027-01-01T08:00:00.000Z' }],
    defects: [
      buildDefect({ craftId: craft.id, reportedAt: '2027-03-01', dueAt: '2027-03-09' }),
      buildDefect({ craftId: craft.id, reportedAt: '2027-03-02', isCritical: true }),
    ],
  };
}

it('gives five figures', async () => {
  expect(await printText(buildNeglectedCraft())).toContain(
    '2Active defects 1Critical 1Inspection overdue 1Gear item expired 1Gear item short',
  );
});

it('lists the worst finding first', async () => {
  expect(await printText(buildNeglectedCraft())).toMatch(
    /Needs action Critical LB1.* Past fix-by date LB1.* Overdue LB1.* Expired LB1.* Short LB1/,
  );
});

it('summarises the dates, defects and gear of each craft', async () => {
  expect(await printText(buildNeglectedCraft())).toContain(
    'LB1 Starboard No record Weekly, 8 Jan 2, 1 critical 9 days 1 expired, 1 short',
  );
});

it('says so when nothing needs action', async () => {
  expect(await printText({ craft: [buildCraft()] })).toContain('Needs action Nothing.');
});

it('does not list a defect whose Fix by date is today', async () => {
  expect(await printText(buildCraftWithDefect({ dueAt: '2027-03-10' }))).toContain(
    'Needs action Nothing.',
  );
});

it('gives the due date and the last date of an overdue inspection', async () => {
  expect(await printText(buildCraftWithInspection('2027-02-20'))).toContain(
    'Overdue LB1 Weekly inspection Due 27 Feb · last 20 Feb 2027',
  );
});

it('says how much of an item has expired', async () => {
  const lots = [
    { quantity: 2, expiresAt: '2027-01-31' },
    { quantity: 4, expiresAt: '2029-01-31' },
  ];

  expect(await printText(buildCraftWithFlares([{ expiresAt: '2027-01-31', lots }]))).toContain(
    'Expired LB1 Hand flares, 2 of 6 31 Jan 2027 · 4 in date',
  );
});

it('joins equal findings of several craft in one row', async () => {
  const dueEntry = { expiresAt: '2027-03-31' };

  expect(await printText(buildCraftWithFlares([dueEntry, {}, dueEntry]))).toContain(
    'Expires soon LB1, LB3 Hand flares, 6 of 6 31 Mar 2027',
  );
});
