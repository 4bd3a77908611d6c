import { createReport } from './createReport.mjs';
import { expect, test } from './fixtures.mjs';

test.describe('POST /reports', () => {
  for (const [description, comment] of [
    ['no comment', undefined],
    ['200 emoji', '🔌'.repeat(200)],
    ['200 characters and control characters', `${'あ'.repeat(200)}\0\u0007`],
    ['a lone surrogate', '\ud800'],
  ]) {
    test(`returns 201 for ${description}`, async ({ api, addSpot }) => {
      const report = createReport(await addSpot(), { comment });

      expect(await api.post('/reports', report)).toEqual({
        status: 201,
        body: { id: report.id },
      });
    });
  }

  for (const [fieldName, description, value] of [
    ['id', 'is not a UUID', 'report-1'],
    ['spotId', 'is unknown', 'unknown-spot'],
    ['reason', 'is missing', undefined],
    ['reason', 'is unknown', 'too_noisy'],
    ['comment', 'has 201 characters', 'あ'.repeat(201)],
    ['comment', 'is a number', 1],
    ['deviceToken', 'is not a UUID', 'install-1'],
    ['createdAt', 'is a number', 1_800_000_000_000],
    ['createdAt', 'is an impossible date', '2027-02-30T00:00:00Z'],
  ]) {
    test(`returns 422 when ${fieldName} ${description}`, async ({
      api,
      addSpot,
    }) => {
      const report = createReport(await addSpot(), { [fieldName]: value });

      const { status, body } = await api.post('/reports', report);

      expect(status).toBe(422);
      expect(body.message).toMatch(new RegExp(`^${fieldName}: `));
    });
  }

  for (const text of ['{"id":', 'null', '[]', '']) {
    test(`returns 422 for the body '${text}'`, async ({ api }) => {
      const { status } = await api.postText('/reports', text);

      expect(status).toBe(422);
    });
  }

  test('returns 413 for a body over 8 KiB', async ({ api, addSpot }) => {
    const report = createReport(await addSpot(), { comment: 'a'.repeat(8192) });

    const { status } = await api.post('/reports', report);

    expect(status).toBe(413);
  });
});
