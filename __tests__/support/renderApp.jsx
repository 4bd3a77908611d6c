import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import App from '../../App';
import { createTestDevice } from './testDevice';

/** Runs `deviceEvent`, advances the clock by `durationMs`, and lets the app react. */
export function runAndAdvance(deviceEvent, durationMs = 0) {
  return act(async () => {
    deviceEvent();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

export const advanceTime = durationMs => runAndAdvance(() => {}, durationMs);

/** Launches the real app on `device`. */
export async function launchApp(device) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<App services={device.services} />);
  await advanceTime(0);
}

/** Launches a fresh install on `createTestDevice(deviceOptions)`, and returns the device. */
export async function launchOnNewDevice(deviceOptions) {
  const device = createTestDevice(deviceOptions);
  await launchApp(device);
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

export const createUser = () => userEvent.setup({ advanceTimers: advanceTime });

export async function pressControl(role, name) {
  await createUser().press(screen.getByRole(role, { name }));
}
