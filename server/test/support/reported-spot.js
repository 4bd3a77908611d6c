import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  backdateReports,
  createReport,
  getSpotState,
  getStoredReports,
  postReport,
  RAISED_RATE_LIMIT,
  submitReports,
} from './report-fixtures.js';
import { insertSpot } from './spot-fixtures.js';
import { startTestApp } from './test-app.js';

/** Registers hooks that give each test a database with one new spot, and returns operations on that spot. */
export function setUpReportedSpot() {
  const spot = {
    id: null,
    testApp: null,
    postReport: overrides =>
      postReport(spot.testApp.http, createReport(spot.id, overrides)),
    submitReports: (installCount, overrides) =>
      submitReports(spot.testApp.http, spot.id, installCount, overrides),
    backdateReports: interval =>
      backdateReports(spot.testApp.database, interval),
    getStoredReports: () => getStoredReports(spot.testApp.database, spot.id),
    getState: () => getSpotState(spot.testApp.database, spot.id),
  };
  beforeAll(async () => {
    spot.testApp = await startTestApp(RAISED_RATE_LIMIT);
  });
  afterAll(() => spot.testApp.stop());
  beforeEach(async () => {
    await spot.testApp.database.query('DELETE FROM spots');
    spot.id = await insertSpot(spot.testApp.database);
  });
  return spot;
}
