import { readFileSync } from 'node:fs';
import { APP_VERSION } from '../../src/config/constants';

test.each([
  ['package.json', /(?<="version": ")[^"]+/g],
  ['android/app/build.gradle', /(?<=versionName ")[^"]+/g],
  ['ios/Kokoden.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[^;]+/g],
])('APP_VERSION equals each version in %s', (path, versionPattern) => {
  const versions = readFileSync(path, 'utf8').match(versionPattern);

  expect(new Set(versions)).toEqual(new Set([APP_VERSION]));
});
