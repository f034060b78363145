import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AppError } from '../../src/domain/errors';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { createJpeg } from '../files';
import { enterText, findControl, pressControls, relaunchApp, renderApp } from '../renderApp';
import { buildCraftWithDefect } from '../scenarios';
import { captureLoggedErrors, listRows } from '../testServices';

describe('adding photos', () => {
  async function addPhotos(controlName, pickerResult) {
    const services = await renderApp(buildCraftWithDefect());
    services.photoPicker.queueResult(pickerResult);
    await pressControls('LB1', 'Release cable stiff', controlName);
    return services;
  }

  it('offers the library when the camera is denied', async () => {
    const services = await addPhotos('Camera', new AppError('CAMERA_DENIED', 'Permission denied'));
    services.photoPicker.queueResult([await createJpeg()]);

    await pressControls('Choose from library');

    expect(await findControl('Photo 1')).toBeOnTheScreen();
  });

  it('opens the system settings when the camera is denied', async () => {
    const services = await addPhotos('Camera', new AppError('CAMERA_DENIED', 'Permission denied'));

    await pressControls('Open system settings');

    expect(services.photoPicker.openCameraSettings).toHaveBeenCalledTimes(1);
  });

  it('shows an error when there is no camera', async () => {
    await addPhotos('Camera', new AppError('CAMERA_UNAVAILABLE', 'No camera'));

    expect(await screen.findByText('Camera unavailable')).toBeOnTheScreen();
  });

  it('keeps the readable photos beside an unreadable one', async () => {
    const services = await renderApp(buildCraftWithDefect());
    captureLoggedErrors(services);
    services.photoPicker.queueResult([await createJpeg(), 'not an image', await createJpeg()]);

    await pressControls('LB1', 'Release cable stiff', 'Library');

    await screen.findByText('1 photo was not added');
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('stops at 10 photos when the picker returns more', async () => {
    await addPhotos('Library', Array(12).fill(await createJpeg()));

    await screen.findByText('2 photos were not added');
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  async function openPhoto(photoName, photoCount = 3) {
    const services = await renderApp(buildCraftWithDefect({ photoCount }));
    await pressControls('LB1', 'Release cable stiff', photoName);
    return services;
  }

  async function saveAndListPhotos(services) {
    await pressControls('Save');
    await screen.findByText('Defect saved');
    return listRows(services, 'photos');
  }

  it('saves a caption with the defect', async () => {
    const services = await openPhoto('Photo 2');

    await enterText('Caption', 'Pivot pin');
    await pressControls('Back');

    expect(await saveAndListPhotos(services)).toMatchObject([
      { caption: null },
      { caption: 'Pivot pin' },
      { caption: null },
    ]);
  });

  it('saves the choice of report photos', async () => {
    const services = await openPhoto('Photo 3');

    await pressControls('In report', 'Back');

    expect(await saveAndListPhotos(services)).toMatchObject([
      { isInReport: true },
      { isInReport: false },
      { isInReport: true },
    ]);
  });

  it('prints the two photos that were chosen last', async () => {
    const services = await openPhoto('Photo 3', 5);

    await pressControls('In report', 'Back', 'Photo 5', 'In report', 'Back');

    const photos = await saveAndListPhotos(services);
    expect(photos.map(photo => photo.isInReport)).toEqual([false, false, true, false, true]);
  });

  it('marks the printed photos on the form', async () => {
    await openPhoto('Photo 1', 5);

    await pressControls('Back');

    expect(screen.getAllByLabelText('Shown in the report')).toHaveLength(2);
  });

  it('restores two deleted photos with the report choice', async () => {
    const services = await openPhoto('Photo 3');
    await pressControls('In report', 'Delete', 'Photo 1', 'Delete');

    await pressControls('Undo', 'Undo');

    const photos = await saveAndListPhotos(services);
    expect(photos.map(photo => photo.isInReport)).toEqual([true, false, true]);
  });

  it('deletes the file of a deleted photo after Save', async () => {
    const services = await openPhoto('Photo 1');

    await pressControls('Delete', 'Save');

    await waitFor(() =>
      expect(readdirSync(getStorageDirectory(services.fileSystem, 'photos'))).toHaveLength(2),
    );
  });

  it('restores a deleted photo on Undo', async () => {
    const services = await openPhoto('Photo 1');

    await pressControls('Delete', 'Undo');

    expect(await saveAndListPhotos(services)).toHaveLength(3);
  });

  it('keeps a deleted photo when the form is discarded', async () => {
    const services = await openPhoto('Photo 1');

    await pressControls('Delete', 'Back', 'Discard');

    await findControl('Add defect');
    expect(await listRows(services, 'photos')).toHaveLength(3);
  });
});

describe('mark-up', () => {
  function buildTouchEvent(offset) {
    return { nativeEvent: { pageX: offset, pageY: offset, locationX: offset, locationY: offset } };
  }

  async function drawCircle() {
    const services = await renderApp(buildCraftWithDefect({ photoCount: 3 }));
    await pressControls('LB1', 'Release cable stiff', 'Photo 3', 'Mark up');
    const canvas = screen.getByLabelText('Drawing area');
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
    fireEvent(canvas, 'responderGrant', buildTouchEvent(50));
    fireEvent(canvas, 'responderRelease', buildTouchEvent(150));
    return services;
  }

  async function saveAndGetPhoto(services) {
    await pressControls('Save');
    await screen.findByText('Defect saved');
    return (await listRows(services, 'photos'))[2];
  }

  it('keeps a mark that was drawn before a restart', async () => {
    const services = await drawCircle();
    await relaunchApp(services);

    await pressControls('Continue');

    expect(await saveAndGetPhoto(services)).toMatchObject({ markup: [{ kind: 'CIRCLE' }] });
  });

  it('drops the marks when they are discarded', async () => {
    const services = await drawCircle();

    await pressControls('Back', 'Discard', 'Back');

    expect(await saveAndGetPhoto(services)).toMatchObject({ markup: [] });
  });

  it('ignores a press on In report directly after Done', async () => {
    const services = await drawCircle();

    fireEvent.press(await findControl('Done'));
    fireEvent.press(screen.getByRole('checkbox', { name: 'In report' }));

    await pressControls('Back');
    expect(await saveAndGetPhoto(services)).toMatchObject({ isInReport: false });
  });
});
