import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createReport, postReport } from '../support/report-fixtures.js';
import { insertSpot } from '../support/spot-fixtures.js';
import { startTestApp } from '../support/test-app.js';

const MINUTE_MS = 60_000;
const CLIENT_ADDRESS = '192.0.2.1';

/** Starts an app behind a trusted proxy that accepts one report an hour, with a fake clock. */
async function startLimitedApp(environment) {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const { http, database, stop } = await startTestApp({
    REPORT_RATE_LIMIT_PER_HOUR: '1',
    TRUSTED_PROXIES: '127.0.0.1',
    ...environment,
  });
  onTestFinished(stop);
  const spotId = await insertSpot(database);
  const postFrom = (forwardedFor, report = createReport(spotId)) =>
    postReport(http, report).set('x-forwarded-for', forwardedFor);
  return { http, spotId, postFrom };
}

describe('the report rate limit', () => {
  it('answers 429 with the seconds until the oldest report is an hour old', async () => {
    const { postFrom } = await startLimitedApp();
    await postFrom(CLIENT_ADDRESS).expect(201);
    vi.advanceTimersByTime(45 * MINUTE_MS);
    const response = await postFrom(CLIENT_ADDRESS);
    expect(response.headers['retry-after']).toBe('900');
    expect(response.body).toEqual({
      statusCode: 429,
      error: 'Too Many Requests',
      message: 'Too many reports from this address.',
    });
  });

  it('is not extended by a rejected request', async () => {
    const { postFrom } = await startLimitedApp();
    await postFrom(CLIENT_ADDRESS).expect(201);
    vi.advanceTimersByTime(59 * MINUTE_MS);
    await postFrom(CLIENT_ADDRESS).expect(429);
    vi.advanceTimersByTime(MINUTE_MS);
    await postFrom(CLIENT_ADDRESS).expect(201);
  });

  it('exempts the resend of a stored report', async () => {
    const { postFrom, spotId } = await startLimitedApp();
    const report = createReport(spotId);
    await postFrom(CLIENT_ADDRESS, report).expect(201);
    await postFrom(CLIENT_ADDRESS).expect(429);
    await postFrom(CLIENT_ADDRESS, report).expect(201);
  });

  it('does not apply to reads', async () => {
    const { http } = await startLimitedApp();
    await http.get('/tiles').expect(200);
    await http.get('/tiles').expect(200);
  });

  it.each([
    ['another IPv4 address', CLIENT_ADDRESS, '192.0.2.2', 201],
    [
      'an address that the client prepends',
      CLIENT_ADDRESS,
      `192.0.2.2, ${CLIENT_ADDRESS}`,
      429,
    ],
    ['the IPv4-mapped form', CLIENT_ADDRESS, `::ffff:${CLIENT_ADDRESS}`, 429],
    ['the same IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['another IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1', 201],
  ])(
    'identifies the client from %s',
    async (_description, firstHeader, secondHeader, expectedStatus) => {
      const { postFrom } = await startLimitedApp();
      await postFrom(firstHeader).expect(201);
      await postFrom(secondHeader).expect(expectedStatus);
    },
  );

  it.each([undefined, '10.0.0.0/8'])(
    'ignores X-Forwarded-For from a direct client when TRUSTED_PROXIES is %s',
    async TRUSTED_PROXIES => {
      const { postFrom } = await startLimitedApp({ TRUSTED_PROXIES });
      await postFrom(CLIENT_ADDRESS).expect(201);
      await postFrom('192.0.2.2').expect(429);
    },
  );
});
