import { screen } from '@testing-library/react-native';
import { createPdf } from '../files';
import { enterText, findControl, launchApp, pressControls, renderApp } from '../renderApp';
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
