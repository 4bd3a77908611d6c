import { version } from '../../package.json';
import { APP_VERSION } from '../../src/config/constants';

test("APP_VERSION equals package.json's version", () => {
  expect(APP_VERSION).toBe(version);
});
