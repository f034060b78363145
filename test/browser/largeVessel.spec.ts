import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';

test.use({ datasetName: 'cruise' });

test('item and craft names stay in view when the matrix scrolls both ways', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.pressControls(/^Gear to check/);
  await app.getControl('Edit Buckets').hover();

  await page.mouse.wheel(0, 9000);
  await app.getControl('Edit Whistle').hover();
  await page.mouse.wheel(9000, 0);

  await expect(app.getControl(/^Whistle, LB24/)).toBeInViewport();
  await expect(app.getControl('Count LB24')).toBeInViewport();
  await expect(app.getControl('Edit Whistle')).toBeInViewport();
});

test('the list of 300 defects mounts only the cards near the viewport', async ({ app }) => {
  await app.openHome();

  await app.pressControls(/^Active defects/);

  const cards = app.getControl(/days? open/);
  await cards.first().hover();
  expect(await cards.count()).toBeLessThan(20);
});

test('the gear tab shows a row without scrolling in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await app.openHome();

  await app.pressControls(/^FRC 1/, 'Small gear');

  await expect(app.getControl('Edit Bailer')).toBeInViewport({ ratio: 1 });
});
