import { NativeModules } from 'react-native';

const DEFAULT_API_PORT = 3000;

/**
 * Returns `configuredUrl`, or else the API on the host that served the bundle.
 * That host differs between an emulator, a simulator and a phone.
 */
export function getApiBaseUrl(configuredUrl) {
  if (configuredUrl) {
    return configuredUrl;
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  if (!scriptURL?.startsWith('http')) {
    throw new Error(
      `KOKODEN_API_URL is not set, and the bundle at ${scriptURL} was not served by Metro.`,
    );
  }
  return `http://${new URL(scriptURL).hostname}:${DEFAULT_API_PORT}`;
}
