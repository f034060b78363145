import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { listDefectUpdates } from '../../src/database/defects/updateQueries';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { deleteOrphanedFiles } from '../../src/services/storage/orphanedFiles';
import { buildCraft, buildDefectUpdate } from '../builders';
import { enterText, findControl, pickValue, pressControls, renderApp } from '../renderApp';
import { buildCraftWithDefect } from '../scenarios';
import { listRows } from '../testServices';

const COMPLETED_AT = '2027-03-05T09:00:00.000Z';

async function listTimeline(services) {
  const [defect] = await listRows(services, 'defects');
  return listDefectUpdates(services.database, defect.id);
}

describe('Mark completed', () => {
  async function completeDefect() {
    const services = await renderApp(buildCraftWithDefect({ reportedAt: '2027-03-01' }));
    await pressControls('LB1', 'Release cable stiff', 'Mark completed');
    await screen.findByText('Defect completed');
    return services;
  }

  it('adds its own line', async () => {
    const services = await completeDefect();

    expect(await listTimeline(services)).toMatchObject([
      { kind: 'COMPLETED', writtenAt: '2027-03-10' },
    ]);
  });

  it('leaves an active defect without that line after Undo', async () => {
    const services = await completeDefect();

    await pressControls('Undo');

    await findControl('Release cable stiff');
    expect(await listTimeline(services)).toEqual([]);
  });

  it('offers a close-out, which replaces that line', async () => {
    const services = await completeDefect();

    await pressControls('Add close-out');
    await enterText('What was done', 'Cable renewed');
    await pressControls('Save');

    await screen.findByText('Close-out saved');
    expect(await listTimeline(services)).toMatchObject([
      { kind: 'COMPLETED', text: 'Cable renewed' },
    ]);
  });
});

describe('a completed defect', () => {
  async function openCompletedDefect() {
    const services = await renderApp(
      buildCraftWithDefect({
        reportedAt: '2027-03-01',
        status: 'COMPLETED',
        completedAt: COMPLETED_AT,
      }),
    );
    await pressControls('LB1', 'Completed', 'Release cable stiff');
    return services;
  }

  it('shows its completion day beside the craft', async () => {
    await openCompletedDefect();

    expect(await screen.findByText(/· completed 5 Mar$/)).toBeOnTheScreen();
  });

  it('takes a corrected completion day', async () => {
    await openCompletedDefect();

    await pressControls('Close-out');
    await pickValue('Completed on', '2027-03-03');
    await pressControls('Save');

    expect(await screen.findByText(/Completed 3 Mar 2027 · was open 2 days/)).toBeOnTheScreen();
  });

  it('keeps its completion date in the timeline when it is reopened', async () => {
    const services = await openCompletedDefect();

    await pressControls('Reopen');

    await screen.findByText('Defect reopened');
    expect(await listTimeline(services)).toMatchObject([
      { kind: 'COMPLETED', writtenAt: '2027-03-05' },
      { kind: 'REOPENED', writtenAt: '2027-03-10' },
    ]);
  });

  it('gets its completedAt back when Reopen is undone', async () => {
    const services = await openCompletedDefect();

    await pressControls('Reopen', 'Undo');

    await findControl('Release cable stiff');
    expect(await listRows(services, 'defects')).toMatchObject([{ completedAt: COMPLETED_AT }]);
  });
});

describe('Move to craft', () => {
  const targetCraft = buildCraft({ name: 'LB5' });

  async function moveDefect() {
    const records = buildCraftWithDefect({ reportedAt: '2027-03-01' });
    const services = await renderApp({ ...records, craft: [...records.craft, targetCraft] });
    await pressControls('LB1', 'Release cable stiff', 'Menu', 'Move to craft', 'LB5');
    await screen.findByText('Defect moved to LB5');
    return { services, defect: records.defects[0] };
  }

  it('keeps the id and the reported date', async () => {
    const { services, defect } = await moveDefect();

    expect(await listRows(services, 'defects')).toMatchObject([
      { id: defect.id, craftId: targetCraft.id, reportedAt: '2027-03-01' },
    ]);
  });

  it('adds a line that names the previous craft', async () => {
    await moveDefect();

    await pressControls('Back', 'LB5');

    expect(await screen.findByText('Moved from LB1.')).toBeOnTheScreen();
  });
});

describe('Undo after Delete', () => {
  async function deleteAndUndo() {
    const records = buildCraftWithDefect({ photoCount: 1 });
    const defectUpdates = [
      buildDefectUpdate({ defectId: records.defects[0].id, photoId: records.photos[0].id }),
    ];
    const services = await renderApp({ ...records, defectUpdates });
    await pressControls('LB1', 'Release cable stiff', 'Menu', 'Delete', 'Delete');
    await screen.findByText('No active defects');
    await deleteOrphanedFiles(services);
    await pressControls('Undo');
    await findControl('Release cable stiff');
    return { services, records: { ...records, defectUpdates } };
  }

  it.each(['defects', 'photos', 'defectUpdates'])('restores the rows of %s', async tableName => {
    const { services, records } = await deleteAndUndo();

    expect(await listRows(services, tableName)).toEqual(records[tableName]);
  });

  it('restores the photo file', async () => {
    const { services, records } = await deleteAndUndo();

    expect(readdirSync(getStorageDirectory(services.fileSystem, 'photos'))).toEqual([
      records.photos[0].fileName,
    ]);
  });

  it('leaves no deleted id for a merge to find', async () => {
    const { services } = await deleteAndUndo();

    expect(await listRows(services, 'deletedIds')).toEqual([]);
  });
});
