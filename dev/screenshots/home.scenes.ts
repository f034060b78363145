import type { Page } from '@playwright/test';
import { scene, scrollScreen } from './scene';

/** Changes the database without the app's knowledge. */
async function executeSql(page: Page, sql: string): Promise<void> {
  await page.evaluate(
    body => fetch('/device/executeSql', { method: 'POST', body }),
    JSON.stringify([sql, []]),
  );
}

scene('first launch and craft @main @large-text', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  await app.waitForText('A support tool only');
  await captureScreen('disclaimer');
  await app.pressControls('I understand');
  await captureScreen('home');
  await app.pressControls(/^LB1/);
  await captureScreen('craft-detail');
  await app.pressControls('Edit craft');
  await captureScreen('craft-form-edit');
});

scene('craft form states', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^LB1/, 'Menu');
  await captureScreen('craft-menu');
  await app.pressControls('Copy craft');
  await app.enterText('Number of copies', '4');
  await captureScreen('craft-form-copy');
  await app.pressControls('Back', 'Discard', 'Edit craft', 'Delete');
  await captureScreen('craft-delete');
  await app.pressControls('Cancel');
  await app.enterText('Capacity (persons)', '40');
  await app.pressControls('Back');
  await captureScreen('craft-form-discard');
  await app.pressControls('Keep editing', 'Save');
  await captureScreen('craft-form-capacity');
  await app.pressControls('Keep as is', 'Edit craft');
  await captureScreen('craft-form-capacity-notice');
  await app.pressControls('Review', 'Update');
  await app.waitForText('LB1 saved');
  await page.reload();
  await app.pressControls('Add craft', 'Save');
  await captureScreen('craft-form-invalid');
  await app.enterText('Name', 'Tender 1');
  await app.enterText('Vessel name', 'MV Southern Cross');
  await app.pressControls('Save', /^MV Southern Cross/);
  await captureScreen('home-vessel-picker');
  await app.pressControls('Cancel', 'Menu');
  await captureScreen('home-menu');
  await app.pressControls('Rename vessel');
  await captureScreen('vessel-rename');
  await app.enterText('Vessel name', 'MV Northern Star');
  await app.pressControls('Save');
  await captureScreen('vessel-join');
});

scene('failures and loading', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.failProcedure('openSqlConnection', 'disk I/O error');
  await page.reload();
  await app.waitForText('Something went wrong');
  await captureScreen('startup-failure');
  await app.restoreProcedures();
  await app.runWhilePending('executeSql', 'gearEntries', async () => {
    await app.pressControls('Retry');
    await captureScreen('home-loading');
  });
  await app.waitForText('LB1');
  await app.failProcedure('executeSql', 'disk I/O error', 'photos');
  await app.pressControls(/^LB1/);
  await captureScreen('defects-error');
  await app.restoreProcedures();
  await app.pressControls('Retry');
  await app.waitForText('Aft hook pivot pin corroded');
  await executeSql(page, 'DELETE FROM defects');
  await app.pressControls(/^Aft hook/);
  await captureScreen('record-deleted');
  await executeSql(page, "UPDATE checklistDocs SET importedAt = 'invalid'");
  await app.pressControls('Back', 'Back', 'Menu', 'Checklists');
  await captureScreen('render-failure');
});

scene('record from a wrong clock', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await executeSql(page, "UPDATE inspectionRecords SET inspectedAt = '2099-01-11' WHERE isSkipped");
  await app.pressControls(/^LB1/, 'Menu', 'Inspection history');
  await captureScreen('inspection-history-future');
  await app.pressControls(/Date in the future/);
  await captureScreen('inspection-edit-future');
});

scene.describe('new device', () => {
  scene.use({ datasetName: 'empty' });

  scene('empty states', async ({ app, page, captureScreen }) => {
    await app.openHome();
    await captureScreen('home-empty');
    await app.pressControls('Menu', 'Checklists');
    await captureScreen('checklists-empty');
    await app.pressControls('Back', 'Menu', 'Backup');
    await captureScreen('backup-empty');
    await app.pressControls('Back', 'Add craft');
    await app.enterText('Name', 'LB1');
    await app.pressControls('Save');
    await app.waitForText('LB1 saved');
    await page.reload();
    await app.pressControls(/^LB1/);
    await captureScreen('defects-empty');
    await app.pressControls('Menu', 'Inspection history');
    await captureScreen('inspection-history-empty');
    await app.pressControls('Back', 'Small gear');
    await captureScreen('gear-matrix-empty');
    await app.pressControls('Starter list');
    await app.enterText('LB1 capacity', '32');
    await captureScreen('gear-starter-list');
    await app.pressControls(
      'Back',
      'Discard',
      'Menu',
      'Copy craft',
      'Save',
      /^LB1/,
      'Small gear',
      'Add item',
    );
    await app.enterText('Name', 'Whistle');
    await app.pressControls('Save', 'Count LB2');
    await captureScreen('gear-count-empty');
    await app.pressControls('Back', 'Count LB1', /^Confirm Whistle/, 'Done', /^Needs attention/);
    await captureScreen('gear-matrix-in-order');
    await app.pressControls('Order list');
    await captureScreen('gear-order-list-empty');
  });

  scene('longest text @main', async ({ app, page, captureScreen }) => {
    await app.openHome();
    await app.pressControls('Add craft');
    await app.enterText('Name', 'Totally enclosed freefall lifeboat number 12, forward davits');
    await app.enterText(
      'Vessel name',
      'MS Grand Duchess of the Northern and Southern Seas Explorer',
    );
    await app.pressControls('Save', /^Totally/, 'Add defect');
    await app.enterText(
      'Title',
      'Hydrostatic interlock diaphragm perished and release cable chafed through its outer sheath beside the helmsman’s console',
    );
    await app.enterText(
      'AMOS work order',
      '26/001234-DRYDOCK-SPECIFICATION-ITEM-0045-REVISION-B-PENDING',
    );
    await app.pressControls('Critical', 'Save');
    await app.waitForText('Defect saved');
    await page.reload();
    await app.waitForText('1 critical');
    await captureScreen('long-home');
    await app.pressControls(/^Totally/);
    await captureScreen('long-craft-detail');
    await app.pressControls(/^Hydrostatic/);
    await captureScreen('long-defect-form');
    await app.pressControls('Back', 'Back', 'Generate report');
    await captureScreen('long-report-options');
  });
});

scene.describe('26 craft', () => {
  scene.use({ datasetName: 'cruise' });

  scene('cruise ship @main @large-text', async ({ app, page, captureScreen }) => {
    await app.openHome();
    await captureScreen('cruise-home');
    await app.pressControls(/^Inspections due/, 'Inspection done', 'All port');
    await captureScreen('cruise-inspection');
    await app.pressControls('Back', 'Discard', 'Back', /^Gear to check/);
    await app.waitForText('Bailer');
    await scrollScreen(page, 440, 600);
    await captureScreen('cruise-gear-matrix');
  });
});
