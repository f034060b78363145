import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';
import { startFirstDefect } from './steps';

test('an open screen changes at midnight', async ({ app, page }) => {
  await page.clock.install();
  await app.openHome();
  await expect(app.getControl(/^LB2/)).toContainText('Due today');

  await page.clock.setSystemTime(new Date().setHours(23, 59, 59));
  await page.clock.fastForward(10_000);

  await expect(app.getControl(/^LB2/)).toContainText('Overdue 1 day');
});

test.describe('new phone', () => {
  test.use({ datasetName: 'empty' });

  test('a saved defect survives a reload', async ({ app, page }) => {
    await startFirstDefect(app, 'Rudder stiff');
    await app.pressControls('Save');
    await app.waitForText('Defect saved');

    await page.reload();

    await expect(app.getControl('Active defects: 1')).toBeVisible();
  });
});
