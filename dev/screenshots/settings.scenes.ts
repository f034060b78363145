import { renderChecklist } from '../datasets/checklists';
import { scene } from './scene';

scene('settings @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome('?notifications=denied');
  await app.pressControls('Menu', 'Settings');
  await captureScreen('settings');
});

scene('settings states', async ({ app, captureScreen }) => {
  await app.openHome('?notifications=failing');
  await app.pressControls('Menu', 'Settings');
  await captureScreen('settings-reminders-failed');
  await app.pressControls(/^Appearance/);
  await captureScreen('settings-appearance');
  await app.pressControls('Cancel', /^Expiry warning/);
  await captureScreen('settings-expiry-warning');
  await app.pressControls('Back', /^Default vessel/);
  await captureScreen('settings-default-vessel');
  await app.pressControls('Back', /^About/);
  await captureScreen('settings-about');
  await app.pressControls('Back', /^Departments/);
  await captureScreen('settings-departments');
  await app.pressControls(/^Deck/, 'Delete');
  await captureScreen('settings-department-delete');
  await app.pressControls('Delete', /^Engine/, 'Delete', 'Delete', /^Safety/, 'Delete', 'Delete');
  await captureScreen('settings-departments-empty');
});

scene('checklists', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls('Menu', 'Checklists');
  await captureScreen('checklists');
  await app.pressControls(/^Monthly/);
  await app.waitForText('Page 1 of 2');
  await captureScreen('checklist-viewer');
  await app.pressControls('Back', /^Actions for Monthly/, 'Rename');
  await captureScreen('checklist-rename');
  await page.route('/device/file?*', route => route.fulfill({ body: 'damaged' }));
  await app.pressControls('Back', /^Weekly/);
  await app.waitForText('Cannot open this PDF');
  await captureScreen('checklist-unreadable');
  await app.pressControls('Back');
  await app.chooseFiles('Import', {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('text'),
  });
  await captureScreen('checklist-not-pdf');
  await app.restoreProcedures();
  await app.pressControls('Close');
  await app.openFromOtherApp(
    'Launch drill.pdf',
    await renderChecklist('Launch drill', [['Muster the crew']]),
  );
  await app.getControl('Import checklist').click({ trial: true });
  await captureScreen('checklist-incoming');
});
