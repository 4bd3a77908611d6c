import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { TILE_PATH } from '../support/spot-fixtures.js';

const spot = setUpReportedSpot();

const requestTile = () => spot.testApp.http.get(TILE_PATH);
const getListedSpots = async () => (await requestTile()).body.tiles[0].spots;
const updateSpot = assignment =>
  spot.testApp.database.query(`UPDATE spots SET ${assignment}`);

describe('the flag and hide rules', () => {
  it.each([
    [2, 'active', 'new'],
    [3, 'flagged', 'applied'],
    [4, 'flagged', 'applied'],
    [5, 'hidden', 'applied'],
  ])(
    '%i installs make the spot %s and their reports %s',
    async (installCount, status, reportState) => {
      await spot.submitReports(installCount);
      expect(await spot.getState()).toEqual({
        status,
        reportCount: installCount,
        reportStates: Array(installCount).fill(reportState),
      });
    },
  );

  it('counts the three reasons together', async () => {
    for (const reason of [
      'no_outlet',
      'not_for_customers',
      'closed_permanently',
    ]) {
      await spot.submitReports(1, { reason });
    }
    expect(await getListedSpots()).toMatchObject([
      { status: 'flagged', reportCount: 3 },
    ]);
  });

  it('counts an install that reports on five days once', async () => {
    const deviceToken = randomUUID();
    for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
      await spot.submitReports(1, { deviceToken });
      await spot.backdateReports('25 hours');
    }
    expect(await spot.getState()).toMatchObject({
      status: 'active',
      reportCount: 1,
    });
  });

  it('stores hours_wrong without counting or applying it', async () => {
    await spot.submitReports(2, { reason: 'hours_wrong' });
    await spot.submitReports(3);
    expect(await spot.getState()).toEqual({
      status: 'flagged',
      reportCount: 3,
      reportStates: ['new', 'new', 'applied', 'applied', 'applied'],
    });
  });

  it.each([
    ['89 days', 'flagged', 3],
    ['91 days', 'active', 1],
  ])(
    'a third install after %s leaves the spot %s',
    async (interval, status, reportCount) => {
      await spot.submitReports(2);
      await spot.backdateReports(interval);
      await spot.submitReports(1);
      expect(await spot.getState()).toMatchObject({ status, reportCount });
    },
  );

  it.each([
    ['flagged', 3],
    ['hidden', 5],
  ])('keeps a spot %s after 90 days', async (status, installCount) => {
    await spot.submitReports(installCount);
    await spot.backdateReports('91 days');
    await spot.submitReports(1);
    expect(await spot.getState()).toMatchObject({ status, reportCount: 1 });
  });

  it('keeps a spot hidden that the operator hid', async () => {
    await updateSpot(`status = 'hidden'`);
    await spot.submitReports(3);
    expect(await getListedSpots()).toEqual([]);
  });

  it('lists a flagged spot without comments or device tokens', async () => {
    const [report] = await spot.submitReports(3, { comment: 'Taped over' });
    const { text } = await requestTile();
    expect(text).toContain('flagged');
    expect(text).not.toContain(report.comment);
    expect(text).not.toContain(report.deviceToken);
  });
});

describe('a plain SQL UPDATE', () => {
  const VERIFICATION = `last_verified_at = '2027-01-08'`;

  it('resets a hidden spot when it sets last_verified_at', async () => {
    await spot.submitReports(5);
    await requestTile();
    await updateSpot(VERIFICATION);
    expect(await getListedSpots()).toMatchObject([
      { status: 'active', reportCount: 0, lastVerifiedAt: '2027-01-08' },
    ]);
  });

  it('stops earlier reports from counting', async () => {
    await spot.submitReports(2);
    await updateSpot(VERIFICATION);
    await spot.submitReports(1);
    expect(await spot.getState()).toEqual({
      status: 'active',
      reportCount: 1,
      reportStates: ['dismissed', 'dismissed', 'new'],
    });
  });

  it('resets the spot again on the same date', async () => {
    await updateSpot(VERIFICATION);
    await spot.submitReports(3);
    await updateSpot(VERIFICATION);
    expect(await spot.getState()).toMatchObject({ status: 'active' });
  });

  it.each([`name = 'Renamed'`, 'last_verified_at = NULL'])(
    'keeps the flag when it sets %s',
    async assignment => {
      await spot.submitReports(3);
      await updateSpot(assignment);
      expect(await spot.getState()).toMatchObject({ status: 'flagged' });
    },
  );
});
