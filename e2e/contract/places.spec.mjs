import { expect, test } from './fixtures.mjs';

test.describe('GET /places', () => {
  for (const q of ['1500002', '150-0002', '〒１５０－０００２']) {
    test(`resolves the postal code ${q} to Shibuya`, async ({ api }) => {
      const { body } = await api.get('/places', { q });

      expect(body.places).toMatchObject([
        {
          placeType: 'postal_code',
          prefecture: '東京都',
          lat: expect.closeTo(35.66, 1),
          lng: expect.closeTo(139.7, 1),
        },
      ]);
    });
  }

  for (const q of ['渋谷', '渋谷駅', 'Shibuya', 'shibuya station']) {
    test(`lists Shibuya Station first for "${q}"`, async ({ api }) => {
      const { body } = await api.get('/places', { q });

      expect(body.places[0]).toMatchObject({
        name: '渋谷駅',
        nameEn: 'Shibuya Station',
        placeType: 'station',
        prefecture: '東京都',
      });
    });
  }

  test('distinguishes places of one name by prefecture', async ({ api }) => {
    const { body } = await api.get('/places', { q: '府中' });

    const prefectures = body.places
      .filter(place => place.name === '府中駅')
      .map(place => place.prefecture);
    expect(prefectures).toEqual(expect.arrayContaining(['東京都', '広島県']));
  });

  test('returns at most 20 places', async ({ api }) => {
    const { body } = await api.get('/places', { q: 'higashi' });

    expect(body.places).toHaveLength(20);
  });

  for (const q of ['0000000', 'qqqqqq', '%%', '__']) {
    test(`returns an empty list for "${q}"`, async ({ api }) => {
      expect(await api.get('/places', { q })).toEqual({
        status: 200,
        body: { places: [] },
      });
    });
  }

  for (const [description, query] of [
    ['no q parameter', {}],
    ['1 character', { q: '津' }],
    ['61 characters', { q: 'あ'.repeat(61) }],
    ['only whitespace', { q: '   ' }],
  ]) {
    test(`returns 422 for ${description}`, async ({ api }) => {
      const { status, body } = await api.get('/places', query);

      expect(status).toBe(422);
      expect(body.message).toMatch(/^q: /);
    });
  }
});
