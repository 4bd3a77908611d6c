import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';
import { parseJapanTime } from './fixtures';
import {
  advanceTime,
  createUser,
  pressControl,
  runAndAdvance,
} from './renderApp';

export const DIALOG_FADE_MS = 250;
const TYPING_PAUSE_MS = 500;

export const pressButton = name => pressControl('button', name);

/** A dialog hides the screen from queries until it has faded out. */
export async function pressDialogButton(name) {
  await pressButton(name);
  await advanceTime(DIALOG_FADE_MS);
}

export const openTab = name => pressControl('tab', name);

/** Types one character at a time, and then pauses for longer than the search debounce. */
export async function typeText(fieldLabel, text, options) {
  await createUser().type(getField(fieldLabel), text, options);
  await advanceTime(TYPING_PAUSE_MS);
}

/** Replaces the field's text in one edit, with no pause after it. */
export const pasteText = (fieldLabel, text) =>
  createUser().paste(getField(fieldLabel), text);

/** A search mode's radio button has the same label as its field. */
export const getField = label =>
  screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');

/** Starts on the Map and returns to it. `query` must match exactly one place. */
export async function searchArea(query) {
  await pressButton(/^Search by area/);
  await typeText('Place name', query, { submitEditing: true });
}

/** Starts on a spot's detail screen. */
export async function sendReport(reason = 'No outlet') {
  await pressButton('Report');
  await pressControl('radio', reason);
  await pressButton('Send report');
}

/** The gesture has no role or label. Exactly one list must be mounted. */
export const pullToRefresh = () =>
  runAndAdvance(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

/** Leaves the app and returns to it, at Japan's wall-clock `time` when one is given. */
export async function resumeApp(device, time) {
  await runAndAdvance(() => device.setForeground(false));
  if (time) {
    jest.setSystemTime(parseJapanTime(time));
  }
  await runAndAdvance(() => device.setForeground(true));
}

export const setConnection = (device, isConnected) =>
  runAndAdvance(() => device.setConnected(isConnected));

/** Call before launch. Returns a function that presses Android's back button, which calls the newest listener first. */
export function mockAndroidBackButton() {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    runAndAdvance(() => [...listeners].reverse().some(listener => listener()));
}
