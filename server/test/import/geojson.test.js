import { describe, expect, it } from 'vitest';
import { getJapanDate } from '../../src/common/japan-time.js';
import { addDays } from '../../src/import/dates.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const getRelativeDate = dayCount => addDays(getJapanDate(new Date()), dayCount);

describe('All The Places', () => {
  it.each([
    { name: undefined, branch: '試験店' },
    { name: 'コメダ珈琲店 試験店', branch: '試験店' },
    { name: 'コメダ珈琲店', branch: 'コメダ珈琲店 試験店' },
  ])('names the brand and the branch once for %j', async tags => {
    await importer.importAllThePlaces(tags);
    expect((await importer.getOnlySpot()).name).toBe('コメダ珈琲店 試験店');
  });

  it('dates the spot by the collection', async () => {
    await importer.importAllThePlaces({}, '2026-03-07');
    expect((await importer.getOnlySpot()).lastVerifiedAt).toBe('2026-03-07');
  });

  it('keeps hours across midnight, which it splits at 24:00', async () => {
    await importer.importAllThePlaces({
      opening_hours: 'Mo-Su 00:00-02:00,10:00-24:00',
    });
    expect((await importer.getOnlySpot()).hours).toContainEqual({
      day: 1,
      open: '00:00',
      close: '02:00',
    });
  });

  it.each([
    ['closed on an unknown date', { end_date: 'yes' }, 0],
    ['closed', { end_date: getRelativeDate(-2) }, 0],
    ['closing later', { end_date: getRelativeDate(2) }, 1],
    ['opening on an unknown date', { opening_date: 'yes' }, 0],
    ['opening later', { opening_date: getRelativeDate(2) }, 0],
    ['starting later', { start_date: getRelativeDate(2) }, 0],
    ['opened', { opening_date: getRelativeDate(-2) }, 1],
  ])(
    'lists only stores in business: %s',
    async (_description, tags, expectedCount) => {
      await importer.importAllThePlaces(tags);
      expect(await importer.getSpots()).toHaveLength(expectedCount);
    },
  );

  it("removes OpenStreetMap's spot for a closed store", async () => {
    await importer.importOsm({});
    const { reasonCounts } = await importer.importAllThePlaces({
      end_date: 'yes',
    });
    expect(reasonCounts.removed).toEqual({ 'closed or not yet open': 1 });
  });

  it.each([
    ['2026-03-06', 0],
    ['2026-03-08', 1],
  ])(
    'closed on 2026-03-07, with a CSV date of %s, leaves %i spots',
    async (lastVerifiedAt, expectedCount) => {
      await importer.importCsv({ lastVerifiedAt });
      await importer.importAllThePlaces({ end_date: 'yes' }, '2026-03-07');
      expect(await importer.getSpots()).toHaveLength(expectedCount);
    },
  );
});

describe('OpenStreetMap', () => {
  it('has no verification date', async () => {
    await importer.importOsm({ check_date: getRelativeDate(-1) });
    expect((await importer.getOnlySpot()).lastVerifiedAt).toBeNull();
  });

  it('gives one spot at the centre of a building, which osmium exports as a line and an area', async () => {
    const ring = [
      [139.7, 35.659],
      [139.702, 35.659],
      [139.702, 35.661],
      [139.7, 35.659],
    ];
    await importer.importOsm(
      { id: 'w10', geometry: { type: 'LineString', coordinates: ring } },
      { id: 'a20', geometry: { type: 'MultiPolygon', coordinates: [[ring]] } },
    );
    expect(await importer.getOnlySpot()).toMatchObject({
      lat: 35.66,
      lng: 139.701,
    });
  });

  it.each([
    ['24/7', undefined],
    ['Mo-Su 10:00-02:00', undefined],
    ['Mo-Su 10:00-02:00', '2018'],
    ['24/7', getRelativeDate(-735)],
  ])(
    'treats %s as unknown without a check in two years (%#)',
    async (hoursText, checkDate) => {
      await importer.importOsm({
        opening_hours: hoursText,
        check_date: checkDate,
      });
      expect(await importer.getOnlySpot()).toMatchObject({
        hours: [],
        hoursNote: hoursText,
      });
    },
  );

  it.each([
    ['24:00', { opening_hours: '10:00-24:00' }],
    [
      '26:00',
      { opening_hours: '10:00-02:00', check_date: getRelativeDate(-725) },
    ],
    [
      '27:00',
      {
        opening_hours: '10:00-03:00',
        'check_date:opening_hours': getRelativeDate(-1),
      },
    ],
  ])(
    'keeps checked hours, and hours up to midnight: %s',
    async (close, tags) => {
      await importer.importOsm(tags);
      expect((await importer.getOnlySpot()).hours).toContainEqual({
        day: 1,
        open: '10:00',
        close,
      });
    },
  );
});

describe('an unusable feature', () => {
  it.each([
    ['no position', { geometry: null }],
    ['outside Japan', { lat: 51.5, lng: -0.1 }],
    ['outside Japan', { lat: 35.1, lng: 129, 'addr:country': 'KR' }],
    ['invalid', { geometry: { type: 'Point', coordinates: ['a'] } }],
    ['invalid', { name: 'あ'.repeat(201) }],
    ['repeated in the input', { id: 'n1' }],
  ])(
    'is counted as "%s", and the rest is imported (%#)',
    async (reason, feature) => {
      const { counts, reasonCounts } = await importer.importOsm({}, feature);
      expect(reasonCounts.skipped).toEqual({ [reason]: 1 });
      expect(counts.added).toBe(1);
    },
  );

  it('is named with its value if it is invalid', async () => {
    const { warnings } = await importer.importOsm(
      {},
      { geometry: { type: 'Circle' } },
    );
    expect(warnings).toEqual([
      expect.stringMatching(/feature 2 was skipped: geometry .*Circle/),
    ]);
  });
});
