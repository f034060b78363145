import type { Page } from '@playwright/test';
import { scene, scrollScreen } from './scene';

const SIGNATURE_POINT_COUNT = 50;

/** Draws a row of loops across the pad. */
async function drawSignature(page: Page): Promise<void> {
  const box = await page.getByLabel('Signature pad').boundingBox();
  if (!box) {
    throw new Error('Signature pad is not visible');
  }
  await page.mouse.move(box.x + box.width * 0.2, box.y + box.height * 0.5);
  await page.mouse.down();
  for (let index = 0; index < SIGNATURE_POINT_COUNT; index += 1) {
    const x = 0.15 + index / 75 + Math.cos(index / 2) / 20;
    const y = 0.5 + Math.sin(index / 2) / (3 + index / 12);
    await page.mouse.move(box.x + box.width * x, box.y + box.height * y);
  }
  await page.mouse.up();
}

scene('report @main @large-text', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls('Generate report');
  await app.enterText('Inspector', 'Third Officer');
  await app.pressControls('FRC 1');
  await captureScreen('report-options');
  await app.pressControls(/^Inspector’s signature/);
  await captureScreen('report-signature-empty');
  await drawSignature(page);
  await captureScreen('report-signature');
  await app.pressControls('Done');
  await app.waitForText('Signed for this report only');
  await scrollScreen(page, 0, 2000);
  await captureScreen('report-options-signed');
  await app.pressControls('Create PDF');
  await app.waitForText('Lifeboat inspection report');
  await captureScreen('report-preview');
  await app.pressControls('Back', 'Records only');
  await captureScreen('report-records-only');
});

scene('report states', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/, 'Engine', 'Generate report');
  await captureScreen('report-work-list');
  await app.failProcedure('printHtml', 'Conversion timed out');
  await app.pressControls('Create PDF');
  await captureScreen('report-failure');
  await app.pressControls('Create without photos');
  await captureScreen('report-failure-without-photos');
  await app.restoreProcedures();
  await app.runWhilePending('printHtml', '', async () => {
    await app.pressControls('Retry');
    await captureScreen('report-progress');
  });
  await app.getControl('Share').waitFor();
});

scene('report photo warning', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.failProcedure('resizeImage', 'Out of memory', 'hook');
  await app.pressControls('Generate report', 'Create PDF');
  await app.waitForText('Lifeboat inspection report');
  await captureScreen('report-photo-warning');
});

scene('report preview failure @large-text', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await page.route(/\/device\/file\?.*\.pdf$/, route => route.fulfill({ body: 'Not a PDF' }));
  await app.pressControls('Generate report', 'Create PDF');
  await app.waitForText('The preview did not open');
  await captureScreen('report-preview-failure');
});

scene.describe(() => {
  scene.use({ datasetName: 'cruise' });

  scene('report photo limit @large-text', async ({ app, captureScreen }) => {
    await app.openHome();
    await app.pressControls('Generate report', /^Include completed items/, 'All');
    await app.waitForText(/^Over the limit/);
    await captureScreen('report-photo-limit');
    await app.pressControls('Create PDF');
    await app.getControl('Create without photos').waitFor();
    await captureScreen('report-photo-limit-refusal');
  });
});
