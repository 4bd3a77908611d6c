import { NativeModules } from 'react-native';
import { getApiBaseUrl } from '../../src/services/apiBaseUrl';

function setScriptUrl(scriptURL) {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });
}

test("prefers the configured URL to Metro's host", () => {
  setScriptUrl('http://10.0.2.2:8081/index.bundle');
  expect(getApiBaseUrl('https://api.example.com')).toBe(
    'https://api.example.com',
  );
});

test.each([
  ['an Android emulator', '10.0.2.2'],
  ['a simulator or an Android phone', 'localhost'],
  ['an iPhone', '192.168.1.20'],
])("defaults to Metro's host on %s", (_device, host) => {
  setScriptUrl(`http://${host}:8081/index.bundle?dev=true`);
  expect(getApiBaseUrl(undefined)).toBe(`http://${host}:3000`);
});

test.each([
  'assets://index.android.bundle',
  'file:///Kokoden.app/main.jsbundle',
  null,
])('names the missing setting when the script URL is %s', scriptUrl => {
  setScriptUrl(scriptUrl);
  expect(() => getApiBaseUrl(undefined)).toThrow('KOKODEN_API_URL is not set');
});
