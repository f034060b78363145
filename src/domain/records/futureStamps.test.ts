import { buildCraft, buildDefect, buildGearEntry } from '../../../test/builders';
import { mergeRows } from '../merge/mergeRows';
import { correctBackupStamps, correctFutureStamps, findFutureStamp } from './futureStamps';
import { buildRecordSet } from './recordSets';
import { stampFields } from './stamps';

const MARCH = '2027-03-11T12:00:00.000Z';
const JUNE = '2027-06-01T12:00:00.000Z';
const SEPTEMBER = '2027-09-01T12:00:00.000Z';
const NOW = '2027-10-01T12:00:00.000Z';
const FUTURE = '2037-03-10T12:00:00.000Z';
const LATER_FUTURE = '2037-03-10T15:00:00.000Z';

const buildRecords = rows => ({ ...buildRecordSet(() => []), ...rows });

function countEntry(entry, quantity, countedAt) {
  const stamps = stampFields('gearEntries', entry, ['quantity'], countedAt);
  return { ...entry, ...stamps, quantity, countedAt };
}

async function correctEntry(entry, now) {
  return (await correctFutureStamps(buildRecords({ gearEntries: [entry] }), now)).gearEntries[0];
}

async function correctExportedEntry(entry, exportedAt, now) {
  const records = buildRecords({ gearEntries: [entry] });
  return (await correctBackupStamps({ records, exportedAt }, now)).records.gearEntries[0];
}

const futureEntry = countEntry(buildGearEntry({ updatedAt: MARCH }), 5, FUTURE);

describe('findFutureStamp', () => {
  it.each([
    { updatedAt: FUTURE },
    { fieldUpdatedAt: { title: FUTURE } },
    { createdAt: FUTURE },
    { completedAt: FUTURE },
    { notesAncestorStamps: [MARCH, FUTURE] },
  ])('finds the instant in %j', async fields => {
    expect(await findFutureStamp(buildRecords({ defects: [buildDefect(fields)] }), NOW)).toBe(
      FUTURE,
    );
  });

  it('accepts a stamp that is one day ahead', async () => {
    const craft = buildCraft({ updatedAt: '2027-10-02T12:00:00.000Z' });

    expect(await findFutureStamp(buildRecords({ craft: [craft] }), NOW)).toBeNull();
  });

  it('ignores text that has the form of an instant', async () => {
    const defect = buildDefect({ notes: FUTURE });

    expect(await findFutureStamp(buildRecords({ defects: [defect] }), NOW)).toBeNull();
  });
});

describe('correctFutureStamps', () => {
  it('moves future stamps to the present in their order', async () => {
    const defect = buildDefect({
      createdAt: MARCH,
      notesAncestorStamps: [FUTURE],
      fieldUpdatedAt: { title: FUTURE, notes: LATER_FUTURE },
      updatedAt: LATER_FUTURE,
    });

    expect((await correctFutureStamps(buildRecords({ defects: [defect] }), NOW)).defects).toEqual([
      {
        ...defect,
        notesAncestorStamps: ['2027-10-01T11:59:59.999Z'],
        fieldUpdatedAt: { title: '2027-10-01T11:59:59.999Z', notes: NOW },
        updatedAt: NOW,
      },
    ]);
  });

  it('lets the later count win when the counts follow the correction', async () => {
    const juneEntry = countEntry(await correctEntry(futureEntry, MARCH), 6, JUNE);
    const septemberEntry = countEntry(await correctEntry(futureEntry, MARCH), 0, SEPTEMBER);

    expect(mergeRows('gearEntries', juneEntry, septemberEntry).quantity).toBe(0);
  });

  it('lets the later count win when the counts precede the correction', async () => {
    const juneEntry = await correctEntry(countEntry(futureEntry, 6, JUNE), NOW);
    const septemberEntry = await correctEntry(countEntry(futureEntry, 0, SEPTEMBER), SEPTEMBER);

    expect(mergeRows('gearEntries', juneEntry, septemberEntry).quantity).toBe(0);
  });
});

describe('correctBackupStamps', () => {
  it('moves future stamps to the export time', async () => {
    expect(await correctExportedEntry(futureEntry, JUNE, NOW)).toMatchObject({
      countedAt: JUNE,
      fieldUpdatedAt: { quantity: JUNE },
    });
  });

  it.each([JUNE, LATER_FUTURE])(
    'gives the same stamps on a later day: exportedAt=%s',
    async exportedAt => {
      const entry = { ...futureEntry, fieldUpdatedAt: { requiredQty: MARCH, quantity: FUTURE } };

      expect(await correctExportedEntry(entry, exportedAt, NOW)).toEqual(
        await correctExportedEntry(entry, exportedAt, SEPTEMBER),
      );
    },
  );

  it('uses the present for a file that holds no valid stamp', async () => {
    expect(await correctExportedEntry(futureEntry, LATER_FUTURE, NOW)).toMatchObject({
      countedAt: NOW,
    });
  });
});
