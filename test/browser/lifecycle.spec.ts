import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';
import { addFirstCraft, startFirstDefect } from './steps';

test.use({ datasetName: 'empty', timezoneId: 'UTC' });

test('an open screen changes at midnight', async ({ app, page }) => {
  await page.clock.install({ time: '2027-03-03T12:00:00Z' });
  await addFirstCraft(app);
  await app.getControl(/^LB1/).waitFor();
  await page.clock.setSystemTime('2027-03-10T23:00:00Z');
  await page.clock.fastForward('01:00');
  await expect(app.getControl(/^LB1/)).toContainText('Due today');

  await page.clock.fastForward('01:00:00');

  await expect(app.getControl(/^LB1/)).toContainText('Overdue 1 day');
});

test('a saved defect survives a reload', async ({ app, page }) => {
  await startFirstDefect(app, 'Rudder stiff');
  await app.pressControls('Save');
  await app.waitForText('Defect saved');

  await page.reload();

  await expect(app.getControl('Active defects: 1')).toBeVisible();
});
