import { writeDrawing } from '../datasets/drawings';
import { scene, scrollScreen } from './scene';

scene('defects and photos @main @large-text', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/);
  await captureScreen('defects-all');
  await app.pressControls(/Aft hook/);
  await captureScreen('defect-form');
  await scrollScreen(page, 0, 2000);
  await captureScreen('defect-form-end');
  await app.pressControls('Photo 1');
  await captureScreen('photo-viewer');
  await app.enterText(
    'Caption',
    'Pitting around the pivot pin, deepest on the inboard side. '.repeat(3),
  );
  await captureScreen('photo-long-caption');
  await app.pressControls('Mark up');
  await captureScreen('photo-markup');
});

scene('defect list states', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^LB1/, 'Completed');
  await captureScreen('defects-completed');
  await app.enterText('Search defects', 'propeller');
  await captureScreen('defects-no-match');
  await app.pressControls('Show all', /^Reflective tape/, 'Menu', 'Delete');
  await captureScreen('defect-delete');
  await app.pressControls('Cancel');
  await captureScreen('defect-form-completed');
  await page.route('/device/file?*', route => route.abort());
  await app.pressControls('Photo 1');
  await captureScreen('photo-missing');
  await app.pressControls('Delete');
  await captureScreen('photo-removed');
});

scene('defect form states', async ({ app, page, captureScreen }) => {
  await app.openHome('?camera=denied');
  await app.pressControls(/^LB1/, 'Add defect');
  await app.enterText('Title', 'hook');
  await captureScreen('defect-form-new');
  await app.pressControls('Camera');
  await captureScreen('photo-camera-denied');
  await page.goto('/?camera=missing');
  await app.waitForText('unsaved defect');
  await captureScreen('home-draft');
  await app.pressControls('Continue', 'Camera');
  await captureScreen('photo-camera-unavailable');
  await app.runWhilePending('resizeImage', '', async () => {
    await app.chooseFiles('Library', {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('text'),
    });
    await captureScreen('photo-adding');
  });
  await captureScreen('photo-unreadable');
  await app.pressControls('Also on other craft');
  await captureScreen('defect-form-other-craft');
  await app.pressControls('LB2');
  await app.failProcedure('executeSql', 'database or disk is full', 'insert');
  await app.pressControls('Save');
  await captureScreen('defect-form-storage-full');
});

scene('defect updates and close-out @main @large-text', async ({ app, captureScreen }) => {
  const photoPath = scene.info().outputPath('hook.jpg');
  await writeDrawing('hook', [photoPath]);
  await app.openHome();
  await app.pressControls(/^Active defects/, /Aft hook/, 'Add update', 'Temporary repair');
  await app.enterText('Update', 'Cleaned and greased. Check weekly.');
  await app.enterText('Name', 'Bosun');
  await app.chooseFiles('Camera', photoPath);
  await captureScreen('defect-update-form');
  await app.pressControls('Save');
  await app.getControl(/^Photo of the update/).scrollIntoViewIfNeeded();
  await captureScreen('defect-timeline');
  await app.pressControls('Mark completed');
  await captureScreen('defect-completed-toast');
  await app.pressControls('Add close-out');
  await captureScreen('defect-close-out');
});

scene('defect dialogs', async ({ app, captureScreen }) => {
  await app.openHome();
  await app.pressControls(/^Active defects/, 'Add defect');
  await captureScreen('defect-choose-craft');
  await app.pressControls('Cancel', /Aft hook/, /^Remove update/);
  await captureScreen('defect-update-remove');
  await app.pressControls('Cancel', 'Menu');
  await captureScreen('defect-menu');
  await app.pressControls('Move to craft');
  await captureScreen('defect-move');
});
