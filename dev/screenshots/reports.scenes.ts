import { scene } from './scene';

scene('report @main @large-text', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls('Generate report');
  await app.enterText('Inspector', 'Third Officer');
  await app.pressControls('FRC 1');
  await captureScreen('report-options');
  await app.pressControls('Create PDF');
  await app.waitForText('Lifeboat inspection report');
  await captureScreen('report-preview');
});

scene('report states', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/, 'Engine', 'Generate report');
  await captureScreen('report-work-list');
  await app.failProcedure('printHtml', 'Conversion timed out');
  await app.pressControls('Create PDF');
  await captureScreen('report-failure');
  await app.restoreProcedures();
  await app.runWhilePending('printHtml', '', async () => {
    await app.pressControls('Retry');
    await captureScreen('report-progress');
  });
  await app.getControl('Share').waitFor();
});
