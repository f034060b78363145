import {
  advanceClock,
  createDevicePair,
  editRecord,
  mergeDevice,
  removeRecord,
} from '../../../test/backup/devices';
import { buildCraft } from '../../../test/builders';
import { buildCraftList, buildCraftWithDefect } from '../../../test/scenarios';
import { createTestServices, listRows, NOW, TODAY } from '../../../test/testServices';
import { getVesselKey } from '../../domain/craft/vessels';
import { STARTER_CHECKS } from '../../domain/inspections/starterChecks';
import { createBoatAnswers } from '../../domain/rounds/boatAnswers';
import { createRound } from '../../domain/rounds/round';
import { listIds } from '../../utils/collections';
import { saveCheckItem } from '../inspections/checkItemRepository';
import {
  createInspections,
  listLatestOutcomes,
  listLogEntries,
} from '../inspections/inspectionRepository';
import { runWrite } from '../records/runWrite';
import { findVesselRound } from './roundQueries';
import { saveCurrentBoat } from './roundRepository';

const [HULL, HOOKS] = STARTER_CHECKS;
const SETUP = { inspectedAt: TODAY, inspectionKinds: ['ROUTINE'], inspectorName: 'Bosun' };

function saveFirstBoat(services, craftList, answers = {}, setup = {}) {
  const round = createRound('round', { ...SETUP, craftIds: listIds(craftList), ...setup }, NOW);
  return runWrite(services, context =>
    saveCurrentBoat(context, round, { ...createBoatAnswers(), ...answers }),
  );
}

function saveQuickRecord(services, craftList, fields) {
  const input = { ...SETUP, craftIds: listIds(craftList), isSkipped: false, notes: '', ...fields };
  return runWrite(services, context => createInspections(context, input));
}

describe('saveCurrentBoat', () => {
  it.each([
    ['ACTIVE', 'FAULT'],
    ['COMPLETED', 'OK'],
  ])('with a linked %s defect, stores the answer OK as %s', async (status, expectedResult) => {
    const records = buildCraftWithDefect({ checkItemId: HULL.id, status });
    const services = await createTestServices(records);

    await saveFirstBoat(services, records.craft, { outcomes: { [HULL.id]: 'OK' } });

    const [record] = await listRows(services, 'inspectionRecords');
    expect(record.checkResults[0].result).toBe(expectedResult);
  });

  it('keeps the stored wording after a check is reworded', async () => {
    const craft = [buildCraft()];
    const services = await createTestServices({ craft });
    await saveFirstBoat(services, craft);

    await editRecord(services, 'checkItems', HULL.id, { name: 'Hull' });

    const [record] = await listRows(services, 'inspectionRecords');
    expect(record.checkResults[0].name).toBe('Hull, canopy and hatches');
  });
});

describe('a quick record after a round on the same day', () => {
  it('keeps the results, minutes and notes in one record', async () => {
    const craft = [buildCraft()];
    const services = await createTestServices({ craft });
    await saveFirstBoat(services, craft, { notes: 'Greased', engineMinutesText: '4' });

    await saveQuickRecord(services, craft, { notes: 'Bailed out' });

    expect(await listRows(services, 'inspectionRecords')).toMatchObject([
      { notes: 'Greased\nBailed out', engineRunMinutes: 4, checkResults: { length: 6 } },
    ]);
  });

  it('removes only the kind that was not done, with its results', async () => {
    const craft = [buildCraft()];
    const services = await createTestServices({ craft });
    await saveFirstBoat(services, craft, {}, { inspectionKinds: ['ROUTINE', 'MONTHLY'] });

    await saveQuickRecord(services, craft, {
      inspectionKinds: ['MONTHLY'],
      isSkipped: true,
      notes: 'Swell',
    });

    const records = await listRows(services, 'inspectionRecords');
    expect(records.map(record => [record.inspectionKinds, record.checkResults.length])).toEqual([
      [['ROUTINE'], 6],
      [['MONTHLY'], 0],
    ]);
  });
});

it('does not let a future record hide the latest valid one', async () => {
  const craft = [buildCraft()];
  const services = await createTestServices({ craft });
  await saveQuickRecord(services, craft, {});
  await saveQuickRecord(services, craft, { inspectedAt: '2037-03-10' });

  const outcomes = await listLatestOutcomes(services.database, listIds(craft), TODAY);

  expect(outcomes).toMatchObject([{ inspectedAt: TODAY }]);
});

describe('findVesselRound', () => {
  it('drops a deleted craft and stays on the current boat', async () => {
    const craft = buildCraftList(3);
    const services = await createTestServices({ craft });
    await saveFirstBoat(services, craft);

    await removeRecord(services, 'craft', craft[0].id);

    const { round } = await findVesselRound(services.database, getVesselKey(craft[0]));
    expect(round.boats[round.currentIndex].craftId).toBe(craft[1].id);
  });

  it('finds the round after its vessel is renamed', async () => {
    const craft = [buildCraft()];
    const services = await createTestServices({ craft });
    await saveFirstBoat(services, craft);

    await editRecord(services, 'craft', craft[0].id, { vesselName: 'Borealis' });

    expect(await findVesselRound(services.database, 'borealis')).not.toBeNull();
  });
});

describe('rounds on two devices', () => {
  it('merges the results and minutes of both', async () => {
    const craft = buildCraftList(2);
    const [first, second] = await createDevicePair({ craft });
    await saveFirstBoat(first, [craft[0]], { engineMinutesText: '3' });
    advanceClock(second, 1);
    await saveFirstBoat(second, [craft[1]], { outcomes: { [HOOKS.id]: 'FAULT' } });
    const expectedEntries = [
      ...(await listLogEntries(first.database, listIds(craft))),
      ...(await listLogEntries(second.database, listIds(craft))),
    ];

    await mergeDevice({ from: second, into: first });

    expect(await listLogEntries(first.database, listIds(craft))).toEqual(expectedEntries);
  });

  it('joins a check that both have added', async () => {
    const check = {
      name: 'Drain plug',
      inspectionKind: 'ROUTINE',
      craftTypes: ['FRC'],
      isEnabled: true,
    };
    const [first, second] = await createDevicePair({ craft: [buildCraft()] });
    await runWrite(first, context => saveCheckItem(context, undefined, check));
    await runWrite(second, context => saveCheckItem(context, undefined, check));

    await mergeDevice({ from: second, into: first });

    expect(await listRows(first, 'checkItems')).toHaveLength(STARTER_CHECKS.length + 1);
  });
});
