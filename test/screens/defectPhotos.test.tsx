import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AppError } from '../../src/domain/errors';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { createJpeg } from '../files';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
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
  async function openPhoto(photoName) {
    const services = await renderApp(buildCraftWithDefect({ photoCount: 3 }));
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
