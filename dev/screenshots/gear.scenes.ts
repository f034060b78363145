import { scene, scrollScreen } from './scene';

scene('gear @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/);
  await captureScreen('gear-matrix');
  await app.pressControls(/^Bailer, LB1/);
  await captureScreen('gear-entry');
  await app.pressControls('Month and year');
  await captureScreen('gear-entry-month');
  await app.pressControls('Cancel', 'Back', 'Count LB1', /^Confirm Fire extinguisher/);
  await captureScreen('gear-count');
  await app.pressControls('Back', /^Needs attention/);
  await captureScreen('gear-attention');
  await app.pressControls(/^Parachute rockets.*2 dates/);
  await captureScreen('gear-entry-lots');
  await app.pressControls('Back', /^Hand flares.*Expired/);
  await captureScreen('gear-entry-expired');
  await app.pressControls('Back', 'Order list');
  await captureScreen('gear-order-list');
  await app.pressControls('Back', 'Back', /^LB1/, 'Small gear');
  await captureScreen('gear-tab');
});

scene('gear states', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, 'Add item', 'Save');
  await captureScreen('gear-item-invalid');
  await app.pressControls('Back', 'Edit Fire extinguisher', 'Has an expiry date');
  await app.enterText('Required quantity', '2');
  await captureScreen('gear-item-edit');
  await app.pressControls('Back', 'Discard');
  await app.enterText('Search', 'rockets');
  await captureScreen('gear-search');
  await app.pressControls(/^Parachute rockets, LB2/, 'Apply to other craft', 'LB1');
  await scrollScreen(page, 0, 300);
  await captureScreen('gear-entry-delivery');
  await app.pressControls('Back', 'Discard');
  await app.enterText('Search', 'radio');
  await captureScreen('gear-search-empty');
});

scene('gear not counted', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, 'Add item');
  await app.enterText('Name', 'Antiseptic wipes');
  await app.pressControls('Has an expiry date', 'Select all', 'Save');
  await captureScreen('gear-matrix-not-counted');
  await app.pressControls(/^Antiseptic wipes, LB1/);
  await captureScreen('gear-entry-not-counted');
  await app.pressControls('Back', 'Count LB1');
  await captureScreen('gear-count-not-counted');
});

scene('gear count states', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, 'Count a boat');
  await captureScreen('gear-count-choice');
  await app.pressControls('LB2', 'Decrease Parachute rockets');
  await captureScreen('gear-count-lot');
  await app.pressControls('Cancel', 'Back', 'Count LB1', 'Mark the rest as full');
  await captureScreen('gear-count-rest');
  await app.pressControls('Mark as full');
  await captureScreen('gear-count-done');
});

scene('gear delivery without a date', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, /^Bailer, LB1/, 'Apply to other craft', 'LB2');
  await captureScreen('gear-entry-delivery-undated');
});

scene('gear notices', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/, 'Add item');
  await app.enterText('Name', 'Hand flares');
  await captureScreen('gear-item-namesake');
  await app.pressControls('Back', 'Discard', 'Menu', 'Starter list');
  await app.enterText('LB1 capacity', '');
  await captureScreen('gear-starter-no-capacity');
  await app.enterText('LB1 capacity', '40');
  await app.pressControls('Add to craft');
  await captureScreen('gear-capacity-change');
  await app.pressControls('Keep as is');
  await app.getControl('Count LB1').waitFor();
  await app.pressControls('Back', /^LB1/, 'Edit craft');
  await captureScreen('gear-capacity-review');
});
