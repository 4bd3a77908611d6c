import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { insertSpot } from '../support/spot-fixtures.js';

const spot = setUpReportedSpot();

describe('POST /reports with a stored id', () => {
  it.each(['30 seconds', '25 hours'])(
    'answers 201 and adds no row after %s',
    async interval => {
      const [report] = await spot.submitReports(1, { comment: 'a\nb\ud800' });
      await spot.backdateReports(interval);
      await spot.postReport(report).expect(201, { id: report.id });
      expect(await spot.getStoredReports()).toHaveLength(1);
    },
  );

  it('recognizes the id in upper case', async () => {
    const [report] = await spot.submitReports(1);
    await spot
      .postReport({ ...report, id: report.id.toUpperCase() })
      .expect(201);
    expect(await spot.getStoredReports()).toHaveLength(1);
  });

  it('answers 201 to each of 20 simultaneous copies and stores one', async () => {
    const report = createReport(spot.id);
    await Promise.all(
      Array.from({ length: 20 }, () => spot.postReport(report).expect(201)),
    );
    expect(await spot.getStoredReports()).toHaveLength(1);
  });

  it('leaves a dismissed report dismissed', async () => {
    const [report] = await spot.submitReports(1);
    await spot.testApp.database.query(`UPDATE reports SET state = 'dismissed'`);
    await spot.postReport(report).expect(201);
    expect(await spot.getStoredReports()).toMatchObject([
      { state: 'dismissed' },
    ]);
  });

  it.each([
    ['reason', 'hours_wrong'],
    ['comment', 'Changed'],
    ['deviceToken', '00000000-0000-4000-8000-000000000000'],
  ])(
    'answers 422 to a different %s and keeps the stored report',
    async (fieldName, value) => {
      const [report] = await spot.submitReports(1);
      const storedReports = await spot.getStoredReports();
      const response = await spot
        .postReport({ ...report, [fieldName]: value })
        .expect(422);
      expect(response.body.message).toBe('id: belongs to a different report');
      expect(await spot.getStoredReports()).toEqual(storedReports);
    },
  );

  it('accepts one of two simultaneous reports about different spots', async () => {
    const id = randomUUID();
    const spotIds = [spot.id, await insertSpot(spot.testApp.database)];
    const responses = await Promise.all(
      spotIds.map(spotId => spot.postReport({ id, spotId })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });
});

describe('POST /reports with a new id from the same install', () => {
  it.each([
    ['0 seconds', 409],
    ['23 hours 58 minutes', 409],
    ['24 hours', 201],
  ])('after %s answers %i', async (interval, expectedStatus) => {
    const [{ deviceToken }] = await spot.submitReports(1);
    await spot.backdateReports(interval);
    await spot.postReport({ deviceToken }).expect(expectedStatus);
  });

  it.each([
    { createdAt: '2001-01-01T00:00:00Z' },
    { createdAt: '2099-01-01T00:00:00Z' },
    { reason: 'hours_wrong' },
  ])('answers 409 within 24 hours, despite %o', async overrides => {
    const [{ deviceToken }] = await spot.submitReports(1);
    await spot.postReport({ deviceToken, ...overrides }).expect(409, {
      statusCode: 409,
      error: 'Conflict',
      message: 'Already reported today',
    });
  });

  it('recognizes the device token in upper case', async () => {
    const [{ deviceToken }] = await spot.submitReports(1);
    await spot
      .postReport({ deviceToken: deviceToken.toUpperCase() })
      .expect(409);
  });

  it('answers 409 when the first report was dismissed', async () => {
    const [{ deviceToken }] = await spot.submitReports(1);
    await spot.testApp.database.query(`UPDATE reports SET state = 'dismissed'`);
    await spot.postReport({ deviceToken }).expect(409);
  });

  it('accepts a report about another spot', async () => {
    const [{ deviceToken }] = await spot.submitReports(1);
    const spotId = await insertSpot(spot.testApp.database);
    await spot.postReport({ deviceToken, spotId }).expect(201);
  });
});
