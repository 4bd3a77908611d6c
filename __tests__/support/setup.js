import { Platform } from 'react-native';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// React Native's Jest preset reports version 1000.0.0, and Paper selects its animations by the minor version.
Platform.constants.reactNativeVersion.minor = 86;
