import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';

test('a new defect at the end of a long list is scrolled into view', async ({ app }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/, 'Add defect', 'LB2');

  await app.enterText('Title', 'Rudder stiff');
  await app.pressControls('Save');

  await expect(app.getControl(/Rudder stiff/)).toBeInViewport({ ratio: 1 });
});

test('a double tap on Undo does not open the card beneath the toast', async ({ app, page }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/, /Aft hook/, 'Mark completed');

  await app.getControl('Undo').dblclick();

  await expect(page.getByText('Defect completed')).toBeHidden({ timeout: 5000 });
  await expect(app.getControl(/Aft hook/)).toBeVisible();
});
