import { screen } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { buildCraft } from '../builders';
import { createPdf } from '../files';
import { enterText, findControl, launchApp, pressControls, renderApp } from '../renderApp';
import { buildWorkbook } from '../spreadsheets/imports';
import { createTestPlatform, listRows } from '../testServices';

describe('a PDF opened from another app', () => {
  it('is not imported unasked', async () => {
    const services = await renderApp();

    services.incomingFiles.openFile({ content: await createPdf() });

    await findControl('Import checklist');
    expect(await listRows(services, 'checklistDocs')).toEqual([]);
  });

  it('becomes a checklist under its name', async () => {
    const services = await renderApp();
    services.incomingFiles.openFile({ name: 'Monthly LSA.pdf', content: await createPdf() });

    await pressControls('Import checklist');

    await findControl('Done');
    expect(await listRows(services, 'checklistDocs')).toMatchObject([
      { displayName: 'Monthly LSA' },
    ]);
  });

  it('waits for the disclaimer on a cold start', async () => {
    const platform = createTestPlatform();
    platform.incomingFiles.openFile({ content: await createPdf() });
    await launchApp(platform);

    await pressControls('I understand');

    expect(await findControl('Import checklist')).toBeOnTheScreen();
  });

  it('keeps an edited form beneath it', async () => {
    const services = await renderApp();
    await pressControls('Add craft');
    await enterText('Name', 'LB7');
    services.incomingFiles.openFile({ content: await createPdf() });

    await pressControls('Import checklist', 'Done');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('LB7');
  });
});

describe('a ZIP file without a name', () => {
  it('opens the merge review if it is a backup', async () => {
    const services = await renderApp({ craft: [buildCraft()] });

    services.incomingFiles.openFile({ content: buildArchive({ deviceName: 'Port phone' }) });

    expect(await screen.findByText('From Port phone')).toBeOnTheScreen();
  });

  it('leads to the spreadsheet review if it is a workbook', async () => {
    const services = await renderApp();
    const content = await buildWorkbook([
      ['Boat', 'Item', 'Qty'],
      ['LB1', 'Oars', 2],
    ]);
    services.incomingFiles.openFile({ content });

    await pressControls('Review');

    expect(await findControl('Apply import')).toBeOnTheScreen();
  });
});

it('replaces the open review of a spreadsheet with a second spreadsheet', async () => {
  const services = await renderApp();
  services.incomingFiles.openFile({ content: 'Boat,Item,Qty\nLB1,Bailer,1\n' });
  await pressControls('Review');
  await findControl('Apply import');

  services.incomingFiles.openFile({ content: 'Boat,Item,Qty\nLB1,Whistle,1\nLB2,Whistle,1\n' });

  await screen.findByText('Gear · 2 rows · 2 craft');
  expect(screen.queryByText('Apply import', { includeHiddenElements: true })).toBeNull();
});
