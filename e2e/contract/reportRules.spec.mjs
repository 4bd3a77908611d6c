import { randomUUID } from 'node:crypto';
import { createReport } from './createReport.mjs';
import { expect, test, TEST_TILE_KEY } from './fixtures.mjs';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

async function submitReport(api, spot, overrides) {
  const report = createReport(spot, overrides);
  expect((await api.post('/reports', report)).status).toBe(201);
  return report;
}

async function submitReports(api, spot, installCount, overrides) {
  for (let index = 0; index < installCount; index += 1) {
    await submitReport(api, spot, overrides);
  }
}

async function getVisibleSpots(api) {
  const { body } = await api.get('/spots', { tiles: TEST_TILE_KEY });
  return body.tiles[0].spots;
}

test.describe('repeated reports', () => {
  for (const ageHours of [0, 25]) {
    test(`the same report resent after ${ageHours} hours gets 201`, async ({
      api,
      addSpot,
      server,
    }) => {
      const report = await submitReport(api, await addSpot());
      await server.backdateReports(report.spotId, ageHours * HOUR_MS);

      const { status } = await api.post('/reports', report);

      expect(status).toBe(201);
    });
  }

  test('a different report with a stored id gets 422', async ({
    api,
    addSpot,
  }) => {
    const report = await submitReport(api, await addSpot());

    const { status } = await api.post('/reports', {
      ...report,
      reason: 'hours_wrong',
    });

    expect(status).toBe(422);
  });

  for (const [ageHours, expectedStatus] of [
    [23, 409],
    [25, 201],
  ]) {
    test(`an install's second report after ${ageHours} hours gets ${expectedStatus}`, async ({
      api,
      addSpot,
      server,
    }) => {
      const report = await submitReport(api, await addSpot());
      await server.backdateReports(report.spotId, ageHours * HOUR_MS);

      const { status } = await api.post('/reports', {
        ...report,
        id: randomUUID(),
      });

      expect(status).toBe(expectedStatus);
    });
  }

  test('createdAt does not affect the 24-hour rule', async ({
    api,
    addSpot,
  }) => {
    const spot = await addSpot();
    const { deviceToken } = await submitReport(api, spot, {
      createdAt: '2020-01-01T00:00:00Z',
    });

    const { status } = await api.post(
      '/reports',
      createReport(spot, { deviceToken }),
    );

    expect(status).toBe(409);
  });

  test('an install can report two spots on one day', async ({
    api,
    addSpot,
  }) => {
    const { deviceToken } = await submitReport(api, await addSpot());

    const { status } = await api.post(
      '/reports',
      createReport(await addSpot(), { deviceToken }),
    );

    expect(status).toBe(201);
  });
});

test.describe('spot status', () => {
  for (const [installCount, expectedStatus] of [
    [2, 'active'],
    [3, 'flagged'],
    [4, 'flagged'],
  ]) {
    test(`is ${expectedStatus} after reports from ${installCount} installs`, async ({
      api,
      addSpot,
    }) => {
      await submitReports(api, await addSpot(), installCount);

      expect(await getVisibleSpots(api)).toMatchObject([
        { status: expectedStatus, reportCount: installCount },
      ]);
    });
  }

  test('is hidden after reports from 5 installs', async ({ api, addSpot }) => {
    await submitReports(api, await addSpot(), 5);

    expect(await getVisibleSpots(api)).toEqual([]);
  });

  test('stays hidden after further reports', async ({ api, addSpot }) => {
    await submitReports(api, await addSpot({ status: 'hidden' }), 3);

    expect(await getVisibleSpots(api)).toEqual([]);
  });

  test('stays flagged when its reports are older than 90 days', async ({
    api,
    addSpot,
    server,
  }) => {
    const spot = await addSpot();
    await submitReports(api, spot, 3);
    await server.backdateReports(spot.id, 91 * DAY_MS);

    await submitReport(api, spot);

    expect(await getVisibleSpots(api)).toMatchObject([{ status: 'flagged' }]);
  });
});

test.describe('reportCount', () => {
  for (const [reason, expectedCount] of [
    ['no_outlet', 1],
    ['not_for_customers', 1],
    ['closed_permanently', 1],
    ['hours_wrong', 0],
  ]) {
    test(`is ${expectedCount} after one ${reason} report`, async ({
      api,
      addSpot,
    }) => {
      await submitReport(api, await addSpot(), { reason });

      expect(await getVisibleSpots(api)).toMatchObject([
        { reportCount: expectedCount },
      ]);
    });
  }

  test('counts an install that reports on five days once', async ({
    api,
    addSpot,
    server,
  }) => {
    const spot = await addSpot();
    const deviceToken = randomUUID();

    for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
      await submitReport(api, spot, { deviceToken });
      await server.backdateReports(spot.id, 25 * HOUR_MS);
    }

    expect(await getVisibleSpots(api)).toMatchObject([{ reportCount: 1 }]);
  });

  for (const [ageDays, expectedCount] of [
    [89, 2],
    [91, 1],
  ]) {
    test(`is ${expectedCount} after two reports ${ageDays} days apart`, async ({
      api,
      addSpot,
      server,
    }) => {
      const spot = await addSpot();
      await submitReport(api, spot);
      await server.backdateReports(spot.id, ageDays * DAY_MS);

      await submitReport(api, spot);

      expect(await getVisibleSpots(api)).toMatchObject([
        { reportCount: expectedCount },
      ]);
    });
  }
});
