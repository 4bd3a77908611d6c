import { randomUUID } from 'node:crypto';

/** The environment of a server whose rate limit no test reaches. */
export const RAISED_RATE_LIMIT = { REPORT_RATE_LIMIT_PER_HOUR: '1000000' };

/** Returns a valid `POST /reports` body from a new install. */
export function createReport(spotId, overrides = {}) {
  return {
    id: randomUUID(),
    spotId,
    reason: 'no_outlet',
    comment: '',
    deviceToken: randomUUID(),
    createdAt: '2027-01-08T03:00:00.000Z',
    ...overrides,
  };
}

export const postReport = (http, report) => http.post('/reports').send(report);

/** Sends one report from each of `installCount` new installs, in sequence, and returns them. */
export async function submitReports(http, spotId, installCount, overrides) {
  const reports = Array.from({ length: installCount }, () =>
    createReport(spotId, overrides),
  );
  for (const report of reports) {
    await postReport(http, report).expect(201);
  }
  return reports;
}

/** Simulates elapsed server time by making every report older by `interval`, such as '25 hours'. */
export function backdateReports(database, interval) {
  return database.query(
    'UPDATE reports SET received_at = received_at - $1::interval',
    [interval],
  );
}

export async function getStoredReports(database, spotId) {
  const { rows } = await database.query(
    'SELECT * FROM reports WHERE spot_id = $1 ORDER BY received_at',
    [spotId],
  );
  return rows;
}

/** Returns the spot's status and report count, and its reports' states, oldest first. */
export async function getSpotState(database, spotId) {
  const { rows } = await database.query(
    'SELECT status, report_count AS "reportCount" FROM spots WHERE id = $1',
    [spotId],
  );
  const reports = await getStoredReports(database, spotId);
  return { ...rows[0], reportStates: reports.map(report => report.state) };
}
