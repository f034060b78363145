import fc from 'fast-check';
import { createRandomGenerator } from '../../dev/datasets/cruise';
import { openNodeSqlConnection } from '../../dev/node/sqlConnection';
import { writeImport } from '../../src/database/backupImportRepository';
import { readDeviceData } from '../../src/database/backupRecords';
import { createInspections, updateInspection } from '../../src/database/inspectionRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { runWrite } from '../../src/database/runWrite';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { planExport } from '../../src/domain/backup/planExport';
import { getCraftNaturalKey } from '../../src/domain/craft';
import * as naturalKeys from '../../src/domain/merge/naturalKeys';
import { planMerge } from '../../src/domain/merge/planMerge';
import * as builders from '../builders';
import { createFakeClock } from '../fakes/clock';
import { registerTeardown } from '../teardown';
import { listRows, NOW } from '../testServices';
import { addRecord, advanceClock, editRecord, pickValueFields, removeRecord } from './devices';

// Random histories of three phones, run on in-memory databases through the real write functions.
// Values come from short lists, so that names collide and edits conflict often.

const SEED = 4;
const DEVICE_COUNT = 3;
const PARENT_TABLE_NAMES = {
  craftId: 'craft',
  defectId: 'defects',
  departmentId: 'departments',
  gearItemId: 'gearItems',
};

const TABLE_MODELS = {
  craft: {
    buildRow: builders.buildCraft,
    getKey: getCraftNaturalKey,
    changes: [
      { name: 'LB1' },
      { name: 'lb1', personCapacity: 32 },
      { name: 'LB2' },
      { vesselName: 'MV Borealis' },
      { inspectionIntervalDays: 14 },
    ],
  },
  departments: {
    buildRow: builders.buildDepartment,
    getKey: naturalKeys.getNameKey,
    changes: [{ name: 'Deck' }, { name: 'Hotel' }, { name: 'HOTEL' }],
  },
  defects: {
    buildRow: builders.buildDefect,
    changes: [
      { status: 'COMPLETED', completedAt: NOW },
      { status: 'ACTIVE', completedAt: null },
      { workOrderNo: 'WO-1' },
      { workOrderNo: 'WO-2', isCritical: true },
      { workOrderNo: null },
    ],
  },
  photos: {
    buildRow: builders.buildPhoto,
    changes: [{ caption: 'Aft' }, { caption: null, isInReport: true }],
  },
  gearItems: {
    buildRow: builders.buildGearItem,
    getKey: naturalKeys.getNameKey,
    changes: [{ name: 'Water' }, { name: 'hand flares' }, { requiredQty: 4 }, { requiredQty: 9 }],
  },
  gearEntries: {
    buildRow: builders.buildGearEntry,
    getKey: naturalKeys.getGearEntryKey,
    changes: [
      { quantity: 2 },
      { quantity: 5, expiresAt: '2028-01-31' },
      { requiredQtyOverride: 12 },
      { requiredQtyOverride: null },
    ],
  },
  inspectionRecords: {
    buildRow: builders.buildInspectionRecord,
    changes: [{ inspectedAt: '2027-03-01' }, { isVoided: true }, { inspectorName: 'Bosun' }],
  },
  inspectionSchedules: {
    buildRow: builders.buildInspectionSchedule,
    getKey: naturalKeys.getScheduleKey,
    changes: [{ intervalMonths: 6 }, { isEnabled: false }],
  },
  checklistDocs: {
    // A joined checklist keeps the file that each phone already has, so one name stands for both.
    buildRow: fields => builders.buildChecklistDoc({ fileName: 'checklist.pdf', ...fields }),
    getKey: naturalKeys.getChecklistKey,
    changes: [{ displayName: 'Weekly' }, { displayName: 'Monthly' }],
  },
};

/** Returns the records of `device` as another phone reads them from its `data.json`. */
export async function exportData(device) {
  const context = { craftIds: null, deviceName: '', exportedAt: NOW, timeZone: 'UTC' };
  return parseBackup(planExport(await readDeviceData(device.database), context).dataJson);
}

/** Merges `incomingData` into the database of `device`, and returns the plan. */
export function mergeData(device, incomingData) {
  return runWrite(device, async context => {
    const localData = await readDeviceData(context.transaction);
    const plan = planMerge(localData, incomingData, []);
    await writeImport(context, 'MERGE', localData, plan.result);
    return plan;
  });
}

// Inspection records go through their repository, which also maintains `lastInspectionAt`.

function createRow(device, tableName, row) {
  if (tableName !== 'inspectionRecords') {
    return addRecord(device, tableName, row);
  }
  const input = { ...pickValueFields(row), craftIds: [row.craftId] };
  return runWrite(device, context => createInspections(context, input));
}

function updateRow(device, tableName, id, changes) {
  return tableName === 'inspectionRecords'
    ? runWrite(device, context => updateInspection(context, id, changes))
    : editRecord(device, tableName, id, changes);
}

/** Skips a step that no form would allow: a missing parent or a repeated natural key. */
async function runRecordStep(device, { action, tableName, rowIndex, changes }) {
  const { buildRow, getKey = row => row.id } = TABLE_MODELS[tableName];
  const selectRow = candidates => candidates[rowIndex % candidates.length];
  const rows = await listRows(device, tableName);
  const isKeyUnique = row =>
    rows.every(other => other.id === row.id || getKey(other) !== getKey(row));

  const row = selectRow(rows);
  // The app voids an inspection record and never deletes it.
  if (action === 'DELETE' && row && tableName !== 'inspectionRecords') {
    await removeRecord(device, tableName, row.id);
  }
  if (action === 'EDIT' && row && isKeyUnique({ ...row, ...changes })) {
    await updateRow(device, tableName, row.id, changes);
  }
  if (action === 'CREATE') {
    const parentEntries = await Promise.all(
      Object.keys(buildRow())
        .filter(fieldName => fieldName in PARENT_TABLE_NAMES)
        .map(async fieldName => {
          const parentRows = await listRows(device, PARENT_TABLE_NAMES[fieldName]);
          return [fieldName, selectRow(parentRows)?.id];
        }),
    );
    const newRow = buildRow({ ...changes, ...Object.fromEntries(parentEntries) });
    if (parentEntries.every(([, id]) => id) && isKeyUnique(newRow)) {
      await createRow(device, tableName, newRow);
    }
  }
}

async function createDevice() {
  const connection = openNodeSqlConnection(':memory:');
  registerTeardown(connection.close);
  return { database: await openDatabase(connection), clock: createFakeClock(NOW, 'UTC') };
}

/** Returns the phones after `steps`, and every backup that one of them merged on the way. */
async function runHistory(steps) {
  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, createDevice));
  const merges = [];
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    advanceClock(device, step.hourCount);
    if (step.action === 'MERGE') {
      const incomingData = await exportData(devices[step.rowIndex % DEVICE_COUNT]);
      await mergeData(device, incomingData);
      merges.push({ device, incomingData });
    } else {
      await runRecordStep(device, step);
    }
  }
  return { devices, merges };
}

/** A join keeps the smallest id, so a history repeats only if `createId` does. */
function seedRecordIds() {
  const getRandomInteger = createRandomGenerator(SEED);
  Math.random = () => getRandomInteger(2 ** 32) / 2 ** 32;
}

function buildStepArbitrary(actions) {
  return fc.constantFrom(...Object.keys(TABLE_MODELS)).chain(tableName =>
    fc.record({
      action: fc.constantFrom(...actions),
      tableName: fc.constant(tableName),
      changes: fc.constantFrom(...TABLE_MODELS[tableName].changes),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      rowIndex: fc.nat(5),
      // 0 gives equal stamps, and a negative count sets the clock back.
      hourCount: fc.constantFrom(0, 0, 1, 5, -72),
    }),
  );
}

/** Runs `assertProperty` on the outcome of each of a fixed series of random histories. */
export function checkHistories({ hasDeletes }, assertProperty) {
  const actions = ['CREATE', 'CREATE', 'CREATE', 'CREATE', 'EDIT', 'EDIT', 'EDIT', 'MERGE'];
  const step = buildStepArbitrary(hasDeletes ? [...actions, 'DELETE'] : actions);
  const { random } = Math;
  registerTeardown(() => Object.assign(Math, { random }));
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 160, size: 'max' }), async steps => {
      seedRecordIds();
      await assertProperty(await runHistory(steps));
    }),
    { seed: SEED, numRuns: 12, unbiased: true },
  );
}
