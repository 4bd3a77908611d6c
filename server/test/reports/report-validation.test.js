import { describe, expect, it } from 'vitest';
import { setUpReportedSpot } from '../support/reported-spot.js';

const spot = setUpReportedSpot();

describe('POST /reports validation', () => {
  it.each([
    ['id', undefined],
    ['id', 'report-1'],
    ['spotId', 'unknown'],
    ['spotId', 'a\0'],
    ['spotId', 1],
    ['reason', undefined],
    ['reason', 'too_noisy'],
    ['comment', 'あ'.repeat(201)],
    ['comment', ['text']],
    ['deviceToken', ''],
    ['createdAt', undefined],
    ['createdAt', '2027-02-30T00:00:00Z'],
    ['createdAt', '2027-01-08'],
    ['createdAt', 1799377200000],
  ])('answers 422 and names %s (case %#)', async (fieldName, value) => {
    const response = await spot.postReport({ [fieldName]: value }).expect(422);
    expect(response.body.message).toMatch(new RegExp(`^${fieldName}: `));
  });

  it.each([
    ['an omitted comment', undefined, ''],
    ['200 emoji', '🔌'.repeat(200), '🔌'.repeat(200)],
    ['200 emoji and control characters', '🔌\0'.repeat(200), '🔌'.repeat(200)],
    ['200 characters and line breaks', 'あ\n'.repeat(200), 'あ'.repeat(200)],
    ['control characters', 'a\0\u001b\u007f\u009bb', 'ab'],
    ['line breaks between words', 'No\r\n\r\noutlet\n', 'No outlet'],
    ['a lone surrogate', 'a\ud83d', 'a\ufffd'],
    ['SQL syntax', `'); DROP TABLE reports; --`, `'); DROP TABLE reports; --`],
  ])('accepts %s', async (_description, comment, expectedComment) => {
    await spot.submitReports(1, { comment });
    expect(await spot.getStoredReports()).toMatchObject([
      { comment: expectedComment },
    ]);
  });

  it.each([
    ['2027-01-08T12:00:00+09:00', '2027-01-08T03:00:00.000Z'],
    ['2027-01-08T12:00:00', '2027-01-08T03:00:00.000Z'],
    ['2027-01-08T03:00:00.5Z', '2027-01-08T03:00:00.500Z'],
    // PostgreSQL rejects the next two as text.
    ['2027-01-08T23:59:00+23:59', '2027-01-08T00:00:00.000Z'],
    ['0000-01-01T00:00:00Z', '0000-01-01T00:00:00.000Z'],
  ])('stores createdAt %s as %s', async (createdAt, expectedTime) => {
    await spot.submitReports(1, { createdAt });
    const [storedReport] = await spot.getStoredReports();
    expect(storedReport.created_at.toISOString()).toBe(expectedTime);
  });

  it("ignores the other fields of the app's queued report", async () => {
    await spot.submitReports(1, { state: 'applied', attempts: 2 });
    expect(await spot.getStoredReports()).toMatchObject([{ state: 'new' }]);
  });
});
