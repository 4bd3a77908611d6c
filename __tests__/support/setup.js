import { format } from 'node:util';
import { Platform } from 'react-native';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// By default, i18next silently renders the key or the placeholder.
jest.mock('i18next', () => {
  const i18next = jest.requireActual('i18next');
  return {
    ...i18next,
    createInstance: () =>
      i18next.createInstance({
        saveMissing: true,
        missingKeyHandler: (_languages, _namespace, key) =>
          console.error(`Translation key "${key}" is missing.`),
        missingInterpolationHandler: (text, [placeholder]) =>
          console.error(`No value for ${placeholder} in "${text}".`),
      }),
  };
});

// React Native's Jest preset reports version 1000.0.0, and Paper selects its animations by the minor version.
Platform.constants.reactNativeVersion.minor = 86;

const ALLOWED_MESSAGE_PREFIXES = [
  // @gorhom/bottom-sheet: the test renderer has no native views, so it has no node handles.
  "Couldn't find the scrollable node handle id!",
  // react-native-notifier renders its default component, off screen, before it renders the app's.
  'SafeAreaView has been deprecated',
];

const unexpectedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!ALLOWED_MESSAGE_PREFIXES.some(prefix => message.startsWith(prefix))) {
    unexpectedMessages.push(message);
  }
}

// Throwing from the console call itself would let a catch block or the error boundary hide it.
function failOnUnexpectedMessages() {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console.error or console.warn:\n${messages.join('\n')}`,
    );
  }
}

// A test that expects a message replaces the method with jest.spyOn.
console.error = recordMessage;
console.warn = recordMessage;
afterEach(failOnUnexpectedMessages);
afterAll(failOnUnexpectedMessages);
