import type { PreviewApp } from '../playwright/PreviewApp';
import { scene, scrollScreen } from './scene';

const NEXT_BOAT = /, (next boat|finish)$/;

async function openNewRound(app: PreviewApp): Promise<void> {
  await app.openHome();
  await app.pressControls(/^Inspections due/, 'New round');
  await app.enterText('Inspector', 'Third Officer');
}

async function startRoundOfAllCraft(app: PreviewApp): Promise<void> {
  await app.pressControls('Select all', 'Start round');
  await app.waitForText(/ · 1 of /);
}

scene('round @main @large-text', async ({ app, page, captureScreen }) => {
  await openNewRound(app);
  await captureScreen('round-new');
  await startRoundOfAllCraft(app);
  await app.pressControls(NEXT_BOAT);
  await app.waitForText(/ · 2 of /);
  await app.pressControls('Hull, canopy and hatches: OK', 'Gearbox ahead and astern: Fault');
  await captureScreen('round-fault-choice');
  await app.pressControls('New defect');
  await app.enterText('Title', 'Gearbox slow to engage astern');
  await app.pressControls('Save', 'Start engine timer');
  await page.getByText('Defect saved').waitFor({ state: 'hidden' });
  await captureScreen('round-boat');
  await scrollScreen(page, 0, 2000);
  await captureScreen('round-boat-end');
  await app.pressControls(NEXT_BOAT);
  await app.waitForText(/ · 3 of /);
  await app.pressControls('Not done');
  await app.enterText('Reason', 'Painters working on the davit');
  await captureScreen('round-not-done');
  await app.pressControls(NEXT_BOAT);
  await app.waitForText('For the logbook');
  await captureScreen('round-summary');
  await app.pressControls('Done');
  await captureScreen('round-due-list');
  await app.pressControls('Back', /^LB1/, 'Menu', 'Inspection history');
  await captureScreen('round-history');
  await app.pressControls(/Fault: Gearbox/);
  await captureScreen('round-record');
});

scene('round states', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^LB1/, 'Inspection done', 'Save', 'Inspection done', 'Not done');
  await app.enterText('Reason', 'Force 9');
  await app.pressControls('Save');
  await captureScreen('inspection-same-day');
  await app.pressControls('Cancel', 'Back', 'Discard', 'Back', /^Inspections due/, 'New round');
  await startRoundOfAllCraft(app);
  await app.pressControls('Round menu');
  await captureScreen('round-menu');
  await app.pressControls('Skip this boat', 'Type minutes');
  await app.enterText('Engine run (minutes)', '5');
  await captureScreen('round-boat-recorded');
  await app.pressControls('Davit, falls and gripes: Fault', /Link$/);
  await app.waitForText('Rest OK, next boat');
  await captureScreen('round-boat-linked');
  await app.pressControls('Davit, falls and gripes: OK');
  await captureScreen('round-fault-open');
  await app.pressControls('Close', 'Back', 'Back');
  await captureScreen('round-continue');
});

scene('checks @main @large-text', async ({ app, captureScreen }) => {
  await openNewRound(app);
  await app.pressControls(/checks for each boat/);
  await captureScreen('checks');
  await app.pressControls(/^Moved from stowed/);
  await captureScreen('check-form');
  await app.pressControls('Back', 'Annual');
  await captureScreen('checks-empty');
});

scene('two records of one day', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^LB1/, 'Menu', 'Inspection history', 'Inspection done');
  await app.enterText('Inspector', 'Bosun');
  await app.pressControls('Save', 'Inspection done', 'Monthly');
  await app.enterText('Inspector', 'Chief Officer');
  await app.enterText('Notes', 'Turned out. Equipment counted.');
  await app.pressControls('Save', /· Monthly Chief Officer/, 'Weekly', 'Save');
  await captureScreen('inspection-history-joined');
});

scene('quick record @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Inspections due/);
  await captureScreen('inspections-due');
  await app.pressControls('Inspection done');
  await captureScreen('inspection-form');
});

scene('inspection states', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Inspections due/, /^Schedules/);
  await captureScreen('inspection-schedules');
  await app.pressControls('Back');
  await scrollScreen(page, 0, 2000);
  await captureScreen('inspections-no-record');
  await app.pressControls('Back', /^LB1/, 'Menu', 'Inspection history');
  await captureScreen('inspection-history');
  await app.pressControls(/Not done/);
  await captureScreen('inspection-edit');
});
