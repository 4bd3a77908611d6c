import { Linking, Platform } from 'react-native';

/** @returns {import('./deviceServices').LinksService} */
export function createLinksService() {
  return {
    mapsPlatform: Platform.OS,
    // No canOpenURL check: from Android 11 it can be false for a URL that opens.
    openUrl: url => Linking.openURL(url),
  };
}
