import { scene, scrollScreen } from './scene';

scene('gear @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, /^Needs attention/);
  await captureScreen('gear-matrix');
  await app.pressControls(/^First-aid kit, LB1/);
  await captureScreen('gear-entry');
  await app.pressControls('Month and year');
  await captureScreen('gear-entry-month');
  await app.pressControls('Cancel', 'Back', 'Order list');
  await captureScreen('gear-order-list');
  await app.pressControls('Back', 'Count LB1', 'Bailer is full');
  await captureScreen('gear-count');
  await app.pressControls('Back', 'Back', /^LB1/, 'Small gear');
  await captureScreen('gear-tab');
});

scene('gear states', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, 'Add item', 'Save');
  await captureScreen('gear-item-invalid');
  await app.pressControls('Back', 'Edit Bellows or pump');
  await captureScreen('gear-item-edit');
  await app.pressControls('Back', 'Count a boat');
  await captureScreen('gear-count-choice');
  await app.pressControls('LB1', 'Mark the rest as full');
  await captureScreen('gear-count-rest');
  await app.pressControls('Cancel', 'Back', /^Bailer, LB1/, 'Apply to other craft', 'LB2');
  await scrollScreen(page, 0, 1000);
  await captureScreen('gear-entry-delivery');
});

scene('inspections @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Inspections due/);
  await captureScreen('inspections-due');
  await app.pressControls('Inspection done', 'LB1');
  await captureScreen('inspection-form');
});

scene('inspection states', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Inspections due/);
  await app.waitForText('Overdue');
  await scrollScreen(app.page, 0, 2000);
  await captureScreen('inspections-no-record');
  await app.pressControls('Schedules');
  await captureScreen('inspection-schedules');
  await app.pressControls('Back', 'Back', /^LB1/, 'Inspection history');
  await captureScreen('inspection-history');
  await app.pressControls(/Not done/);
  await captureScreen('inspection-edit');
});
