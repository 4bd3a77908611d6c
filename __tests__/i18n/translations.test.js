import en from '../../src/i18n/en.json';
import { createI18n } from '../../src/i18n/i18n';
import ja from '../../src/i18n/ja.json';
import { scanSource } from './scanSource';

const PLURAL_SUFFIX = /_(one|other)$/;

const flattenEntries = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );

const listKeys = translations =>
  flattenEntries(translations)
    .map(([key]) => key)
    .sort();

const getPlaceholdersByKey = translations =>
  Object.fromEntries(
    flattenEntries(translations).map(([key, text]) => [
      key,
      text.match(/{{.*?}}/g)?.sort(),
    ]),
  );

/** Returns the values of the wildcards in `pattern`, or undefined when `key` does not match it. */
const matchPattern = (pattern, key) =>
  new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll('*', '(\\w+)')}$`)
    .exec(key.replace(PLURAL_SUFFIX, ''))
    ?.slice(1);

const keys = listKeys(en);
const { keyPatterns, toastNames, literals } = scanSource();

test('both languages have the same keys', () => {
  expect(listKeys(ja)).toEqual(keys);
});

test('both languages have the same placeholders', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(flattenEntries({ en, ja }).filter(([, text]) => !text.trim())).toEqual(
    [],
  );
});

test('each plural key has both forms', () => {
  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key =>
      ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix)),
    );

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('each key that the source uses exists', () => {
  const missingPatterns = [
    ...keyPatterns,
    ...toastNames.map(name => `toast.${name}`),
  ].filter(pattern => !keys.some(key => matchPattern(pattern, key)));

  expect(missingPatterns).toEqual([]);
});

test('the source uses each key', () => {
  // A number, such as a weekday, is computed.
  const isPossibleValue = value => literals.has(value) || /^\d+$/.test(value);
  const unusedKeys = keys.filter(
    key =>
      !keyPatterns.some(pattern =>
        matchPattern(pattern, key)?.every(isPossibleValue),
      ),
  );

  expect(unusedKeys).toEqual([]);
});

test.each([
  ['key', 'hours.missing', /hours\.missing/],
  ['placeholder value', 'hours.openUntil', /{{time}}/],
])(
  'in any test, a missing %s logs an error',
  (_title, key, expectedMessage) => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    createI18n('ja').t(key);
    const messages = logError.mock.calls.flat();
    logError.mockRestore();

    expect(messages).toEqual([expect.stringMatching(expectedMessage)]);
  },
);
