import { buildCraft, buildDefect, buildInspectionRecord } from '../../../test/builders';
import { buildCraftList } from '../../../test/scenarios';
import { createRound } from '../../domain/rounds/round';
import { summarizeRound } from '../../domain/rounds/roundSummary';
import { listIds } from '../../utils/collections';
import { buildLogbookText } from './logbookText';

const DATE = '2027-03-10';

/** Each of `recordFieldsList` saves one boat, and each of `defectFieldsList` belongs to the first. */
function buildText({
  craftList = [buildCraft()],
  recordFieldsList = [{}],
  defectFieldsList = [],
  ...setup
}) {
  const round = createRound(
    'round',
    {
      craftIds: listIds(craftList),
      inspectedAt: DATE,
      inspectionKinds: ['ROUTINE'],
      inspectorName: 'Bosun',
      ...setup,
    },
    `${DATE}T12:00:00.000Z`,
  );
  round.boats = round.boats.map((boat, index) => ({
    ...boat,
    isSaved: index < recordFieldsList.length,
  }));
  const summary = summarizeRound(round, {
    sameDayRecords: recordFieldsList.map((fields, index) =>
      buildInspectionRecord({ craftId: craftList[index].id, inspectedAt: DATE, ...fields }),
    ),
    defects: defectFieldsList.map(fields =>
      buildDefect({
        craftId: craftList[0].id,
        reportedAt: '2027-02-01',
        createdAt: '2027-02-01T08:00:00.000Z',
        ...fields,
      }),
    ),
  });
  return buildLogbookText({ round, craftList }, summary);
}

it('describes a round without faults', () => {
  const craftList = [buildCraft({ name: 'FRC 1' }), ...buildCraftList(3)];

  expect(buildText({ craftList, recordFieldsList: [{}, {}, {}, {}] })).toBe(
    '10 Mar 2027. Weekly inspection of FRC 1 and LB1, 2 and 3 by Bosun. No faults found.',
  );
});

it('names each kind', () => {
  expect(buildText({ inspectionKinds: ['ROUTINE', 'LAUNCH'] })).toContain(
    'Weekly inspection and launch of LB1',
  );
});

it.each([
  [{ reportedAt: DATE }, 'Faults: LB1, Release cable stiff.'],
  [{ reportedAt: DATE, status: 'COMPLETED' }, 'Faults: LB1, Release cable stiff (fixed).'],
  [{ isCritical: true }, 'Faults: LB1, Release cable stiff (still open).'],
  [{}, 'No new faults. 1 earlier defect still open.'],
])('for a defect with %j, says "%s"', (defectFields, expectedText) => {
  expect(buildText({ defectFieldsList: [defectFields] })).toContain(expectedText);
});

it('names a failed check that has no defect', () => {
  const checkResults = [{ checkItemId: 'hooks', name: 'Hooks', result: 'FAULT' }];

  expect(buildText({ recordFieldsList: [{ checkResults }] })).toContain('Faults: LB1, Hooks.');
});

it('groups the boats that were not inspected by their reason', () => {
  const notDone = { isSkipped: true, notes: 'Force 9.' };

  expect(buildText({ craftList: buildCraftList(3), recordFieldsList: [notDone, notDone] })).toBe(
    '10 Mar 2027. Weekly inspection not carried out. LB1 and 2 not inspected: Force 9. LB3 not inspected.',
  );
});
