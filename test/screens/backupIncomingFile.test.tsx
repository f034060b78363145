import { screen } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { buildCraft } from '../builders';
import { findControl, pressControls, renderApp } from '../renderApp';
import { listRows } from '../testServices';

const localCraft = buildCraft();
const ARCHIVE = buildArchive({ craft: [buildCraft({ name: 'LB7' })] });

it('opens the merge review and applies nothing unasked', async () => {
  const services = await renderApp({ craft: [localCraft] });

  services.incomingFiles.openFile({ content: ARCHIVE });

  await findControl('Apply merge');
  expect(await listRows(services, 'craft')).toEqual([localCraft]);
});

it('does not open the review again after it is closed', async () => {
  const services = await renderApp({ craft: [localCraft] });
  services.incomingFiles.openFile({ content: ARCHIVE });

  await pressControls('Apply merge');

  expect(await findControl('Undo')).toBeOnTheScreen();
});

it('replaces the open review with that of a second file', async () => {
  const services = await renderApp({ craft: [localCraft] });
  services.incomingFiles.openFile({ content: ARCHIVE });
  await findControl('Apply merge');

  services.incomingFiles.openFile({ content: buildArchive({ deviceName: 'Port phone' }) });

  expect(await screen.findByText('From Port phone')).toBeOnTheScreen();
});

describe('on a device without craft', () => {
  it('applies nothing unasked', async () => {
    const services = await renderApp();

    services.incomingFiles.openFile({ content: ARCHIVE });

    await screen.findByText('What is in the file');
    expect(await listRows(services, 'craft')).toEqual([]);
  });

  it('restores after one confirmation and returns to Home', async () => {
    const services = await renderApp();
    services.incomingFiles.openFile({ content: ARCHIVE });
    await screen.findByText('What is in the file');

    await pressControls('Restore');

    expect(await findControl(/^LB7/)).toBeOnTheScreen();
  });
});
