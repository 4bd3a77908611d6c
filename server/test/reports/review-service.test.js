import { beforeAll, describe, expect, it } from 'vitest';
import { ReportsRepository } from '../../src/reports/reports.repository.js';
import { ReviewRepository } from '../../src/reports/review.repository.js';
import { ReviewService } from '../../src/reports/review.service.js';
import { submitReports } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { insertSpot } from '../support/spot-fixtures.js';

const spot = setUpReportedSpot();

let service;
beforeAll(() => {
  const { database } = spot.testApp;
  service = new ReviewService(
    database,
    new ReportsRepository(database),
    new ReviewRepository(database),
  );
});

const dismissReport = report =>
  service.dismissReports({ reportIds: [report.id] });

async function insertReportedSpot(installCount, overrides) {
  const spotId = await insertSpot(spot.testApp.database);
  await submitReports(spot.testApp.http, spotId, installCount, overrides);
  return spotId;
}

describe('getReviewQueue', () => {
  it('orders the reported spots worst first', async () => {
    const activeId = await insertReportedSpot(2);
    const hiddenId = await insertReportedSpot(5);
    const wrongHoursId = await insertReportedSpot(3, { reason: 'hours_wrong' });
    const flaggedId = await insertReportedSpot(3);
    const { spots } = await service.getReviewQueue({ limit: 10 });
    expect(spots.map(({ id }) => id)).toEqual([
      hiddenId,
      flaggedId,
      activeId,
      wrongHoursId,
    ]);
  });

  it('counts the spots beyond the limit', async () => {
    await insertReportedSpot(1);
    await spot.submitReports(2);
    expect(await service.getReviewQueue({ limit: 1 })).toMatchObject({
      spots: [{ id: spot.id }],
      totalCount: 2,
    });
  });

  it('omits a spot whose reports are dismissed', async () => {
    await dismissReport((await spot.submitReports(1))[0]);
    expect(await service.getReviewQueue({ limit: 10 })).toEqual({
      spots: [],
      totalCount: 0,
    });
  });
});

describe('dismissReports', () => {
  it('makes a flagged spot active and its other reports new', async () => {
    const [report] = await spot.submitReports(3);
    await dismissReport(report);
    expect(await spot.getState()).toEqual({
      status: 'active',
      reportCount: 2,
      reportStates: ['dismissed', 'new', 'new'],
    });
  });

  it('makes a hidden spot flagged when four installs remain', async () => {
    const [report] = await spot.submitReports(5);
    await dismissReport(report);
    expect(await spot.getState()).toMatchObject({
      status: 'flagged',
      reportCount: 4,
    });
  });

  it('keeps a flag that came from an older 90-day window', async () => {
    await spot.submitReports(3);
    await spot.backdateReports('200 days');
    const [recentReport] = await spot.submitReports(2);
    await dismissReport(recentReport);
    expect(await spot.getState()).toMatchObject({
      status: 'flagged',
      reportCount: 1,
    });
  });

  it('clears that flag when one of its own reports is dismissed', async () => {
    const [oldReport] = await spot.submitReports(3);
    await spot.backdateReports('200 days');
    await spot.submitReports(2);
    await dismissReport(oldReport);
    expect(await spot.getState()).toMatchObject({
      status: 'active',
      reportCount: 2,
    });
  });

  it('keeps a spot hidden that the operator hid', async () => {
    const [report] = await spot.submitReports(1);
    await spot.testApp.database.query(`UPDATE spots SET status = 'hidden'`);
    await dismissReport(report);
    expect(await spot.getState()).toMatchObject({
      status: 'hidden',
      reportCount: 0,
    });
  });

  it('leaves the reports of other spots', async () => {
    await spot.submitReports(1);
    await service.dismissReports({ spotIds: [await insertReportedSpot(1)] });
    expect(await spot.getState()).toMatchObject({ reportStates: ['new'] });
  });

  it('counts every report that arrives at the same time', async () => {
    const [report] = await spot.submitReports(3);
    await Promise.all([
      dismissReport(report),
      spot.submitReports(1),
      spot.submitReports(1),
    ]);
    expect(await spot.getState()).toMatchObject({
      status: 'flagged',
      reportCount: 4,
    });
  });
});
