import { createI18n } from '../../src/i18n/i18n';
import {
  formatClosedDays,
  formatOutlets,
  formatSource,
  formatWifi,
  getDetailedStatusBadges,
} from '../../src/utils/spotText';
import {
  createDailyHours,
  createSpot,
  parseJapanTime,
} from '../support/fixtures';

const { t } = createI18n('en');
const OPEN_LABEL = 'Open · closes 22:00';

test.each([
  [[OPEN_LABEL], '14T12:00', {}],
  [[OPEN_LABEL, 'Closes before you arrive'], '14T21:50', {}],
  [[OPEN_LABEL, 'Closes soon'], '14T21:30', {}],
  [
    [OPEN_LABEL, 'Inside ticket or security gates'],
    '14T12:00',
    { isInsideGate: true },
  ],
  [[OPEN_LABEL, 'Hours not verified'], '14T12:00', { lastVerifiedAt: null }],
  [[OPEN_LABEL, 'Public holiday – hours may differ'], '11T08:00', {}],
  [
    ['Open 24 hours'],
    '14T23:50',
    { hours: createDailyHours('00:00', '24:00') },
  ],
  [['Hours unknown'], '11T12:00', { hours: [], lastVerifiedAt: null }],
])(
  'a spot 900 m away has the badges %j at %s',
  (expected, dayAndTime, overrides) => {
    const entry = { spot: createSpot(overrides), distanceMeters: 900 };
    const badges = getDetailedStatusBadges(
      entry,
      parseJapanTime(`2027-01-${dayAndTime}`),
      t,
    );

    expect(badges.map(badge => badge.label)).toEqual(expected);
  },
);

test.each([
  [{ outletEvidence: 'chain' }, 'Outlets at most branches'],
  [{ outletNote: 'カウンター席' }, 'Counter seats'],
  [{ outletNote: '2階のみ' }, '2階のみ'],
])('formatOutlets formats %j as "%s"', (overrides, expected) => {
  expect(formatOutlets(createSpot(overrides), t)).toBe(expected);
});

test.each([
  [{ hasWifi: true, outletEvidence: 'chain' }, 'Wi-Fi at most branches'],
  [{ hasWifi: true }, 'Wi-Fi'],
  [{ hasWifi: false }, 'No Wi-Fi'],
  [{ hasWifi: null }, 'Wi-Fi unknown'],
])('formatWifi formats %j as "%s"', (overrides, expected) => {
  expect(formatWifi(createSpot(overrides), t)).toBe(expected);
});

test('formatClosedDays lists weekdays, irregular closing and the note', () => {
  const closedDays = { weekdays: [0, 3], irregular: true, note: '元日' };

  expect(formatClosedDays(createSpot({ closedDays }), t)).toBe(
    'Wednesday, Sunday · May close irregularly · 元日',
  );
});

test.each([
  ['Store locators', 'Source: Store locators'],
  ['OpenStreetMap', 'Source: © OpenStreetMap contributors (ODbL)'],
  ['osm-2027', 'Source: © OpenStreetMap contributors (ODbL)'],
  [
    'Store locators, OpenStreetMap',
    'Source: Store locators, © OpenStreetMap contributors (ODbL)',
  ],
])('formatSource credits "%s"', (sourceName, expected) => {
  expect(formatSource({ sourceName }, t)).toBe(expected);
});
