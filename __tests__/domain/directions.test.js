import fc from 'fast-check';
import { createDirectionsUrl } from '../../src/domain/directions';
import { createSpot, SHIBUYA } from '../support/fixtures';

const spot = createSpot({
  name: 'A&W (新宿)',
  address: '1-2 #3',
  lat: 35.69,
  lng: 139.7,
});
const ENCODED_LABEL = 'A%26W%20%28%E6%96%B0%E5%AE%BF%29%201-2%20%233';

test.each([
  ['android', `geo:35.69,139.7?q=35.69,139.7(${ENCODED_LABEL})`],
  [
    'ios',
    `https://maps.apple.com/?daddr=35.69,139.7&q=${ENCODED_LABEL}&dirflg=w`,
  ],
])(
  "the %s URL has the destination and its label, and not the user's position",
  (platform, expected) => {
    expect(createDirectionsUrl(spot, SHIBUYA, platform)).toBe(expected);
  },
);

test.each([
  [4799, 'w'],
  [4801, null],
])('at %i m the travel mode is %s', (distanceMeters, expected) => {
  const url = new URL(
    createDirectionsUrl(createSpot({ distanceMeters }), SHIBUYA, 'ios'),
  );

  expect(url.searchParams.get('dirflg')).toBe(expected);
});

test.each([
  [
    'android',
    url =>
      decodeURIComponent(
        /^geo:[\d.,]+\?q=[\d.,]+\(([^()&#+\s]*)\)$/.exec(url)[1],
      ),
  ],
  ['ios', url => new URL(url).searchParams.get('q')],
])('any %s URL decodes to its label', (platform, decodeLabel) => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, text, (name, address) => {
      const url = createDirectionsUrl(
        { ...spot, name, address },
        SHIBUYA,
        platform,
      );

      expect(decodeLabel(url)).toBe(`${name} ${address}`);
    }),
    { seed: 6 },
  );
});
