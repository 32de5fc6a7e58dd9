import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { createDevice } from './testDevice';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The tab navigator and the virtualised lists update their state once more, on timers of up to 50 ms. */
const waitForDeferredUpdates = () => act(() => sleep(60));

/** Renders the whole app on `device` and waits for the launch to end. */
export async function renderApp(device) {
  render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App dependencies={device} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await waitFor(() =>
    expect(screen.queryByLabelText('Opening your notebook')).not.toBeOnTheScreen(),
  );
  await waitForDeferredUpdates();
  return device;
}

/** Renders the app past onboarding. `options` are those of `createDevice`. */
export async function renderAppWith(options = {}) {
  return renderApp(await createDevice(options));
}

export async function relaunchApp(device) {
  screen.unmount();
  await renderApp(device);
}

/** Presses the visible control with this accessible name, and lets the resulting promises settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openTab(name: string) {
  await pressControl(name);
  await waitForDeferredUpdates();
}

export const selectOption = (name: string | RegExp) => pressControl(name, 'radio');

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
