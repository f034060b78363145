import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { AppState, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { waitForFileOperations } from './fileOperations';
import { createTestServices } from './testServices';

const DEVICE_WINDOW = { width: 393, height: 852, scale: 3, fontScale: 1 };
const DEVICE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const CONTROL_ROLE = /^(button|checkbox|menuitem|radio|switch|tab)$/;

/** Lets the promise chains that an event started run inside `act`. */
function flushPromises() {
  return act(() => setImmediate());
}

/** Launches the real app on the device `services` and waits for its first screen. */
export async function launchApp(services) {
  AppState.addEventListener.mockClear();
  Dimensions.set({ window: DEVICE_WINDOW, screen: DEVICE_WINDOW });
  render(
    <SafeAreaInsetsContext value={DEVICE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await screen.findAllByRole('button');
  await waitUntilLoaded();
}

/** Launches the app on a new device, with the options of `createTestServices`. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Ends the running app without warning and launches one on `services`. */
export async function relaunchApp(services) {
  screen.unmount();
  await flushPromises();
  await waitForFileOperations();
  await launchApp(services);
}

export async function changeAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushPromises();
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Finds the enabled control that has the accessible name `name` or contains that text. */
export function findControl(name) {
  return screen.findByRole(CONTROL_ROLE, { name, disabled: false });
}

/** Presses each of the named controls in turn. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(await findControl(name));
    await flushPromises();
  }
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Opens the date or time picker behind the control `name` and confirms `value`. */
export async function pickValue(name, value) {
  await pressControls(name);
  await enterText('Picker value', value);
}
