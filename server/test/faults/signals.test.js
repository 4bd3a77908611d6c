import { once } from 'node:events';
import { Agent } from 'node:http';
import net from 'node:net';
import { describe, expect, it } from 'vitest';
import {
  runWithSpotsLocked,
  waitForBlockedQueries,
} from '../support/database-locks.js';
import { createReport, postReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { startServer } from './server-process.js';

const spot = setUpReportedSpot();

const getStoredIds = async () =>
  (await spot.getStoredReports()).map(report => report.id);

/** Sends the request line and headers, and resolves to the socket after the first reply. */
async function sendRequestHead(server, lines) {
  const { hostname, port } = new URL(server.url);
  const socket = net.connect(port, hostname);
  socket.write([...lines, `host: ${hostname}`, '', ''].join('\r\n'));
  await once(socket, 'data');
  return socket;
}

describe('SIGKILL during reports', () => {
  const REPORT_COUNT = 60;
  const RESPONSE_COUNT_BEFORE_KILL = 15;

  async function killServerDuringReports() {
    const server = await startServer(spot.testApp.databaseUrl);
    const reports = Array.from({ length: REPORT_COUNT }, () =>
      createReport(spot.id),
    );
    const acceptedIds = [];
    await Promise.allSettled(
      reports.map(async report => {
        await postReport(server.http, report).expect(201);
        acceptedIds.push(report.id);
        if (acceptedIds.length === RESPONSE_COUNT_BEFORE_KILL) {
          await server.stop('SIGKILL');
        }
      }),
    );
    expect(server.child.signalCode).toBe('SIGKILL');
    return { reports, acceptedIds };
  }

  it('keeps every report that got a 201', async () => {
    const { acceptedIds } = await killServerDuringReports();
    expect(await getStoredIds()).toEqual(expect.arrayContaining(acceptedIds));
  });

  it('stores and counts each report once after a resend', async () => {
    const { reports } = await killServerDuringReports();
    for (const report of reports) {
      await spot.postReport(report).expect(201);
    }
    expect(await getStoredIds()).toHaveLength(REPORT_COUNT);
    expect(await spot.getState()).toMatchObject({ reportCount: REPORT_COUNT });
  });
});

describe('SIGTERM', () => {
  it.each([false, true])(
    'finishes a request in flight (keepAlive: %s)',
    async keepAlive => {
      const { database, databaseUrl } = spot.testApp;
      const server = await startServer(databaseUrl);
      const idleSocket = await sendRequestHead(server, [
        'GET /health HTTP/1.1',
      ]);
      const request = postReport(server.http, createReport(spot.id)).agent(
        new Agent({ keepAlive }),
      );
      let responsePromise;
      let exitPromise;

      await runWithSpotsLocked(database, async () => {
        responsePromise = Promise.resolve(request);
        await waitForBlockedQueries(database, 1);
        exitPromise = server.stop('SIGTERM');
        // The server closes idle connections when its shutdown starts.
        await once(idleSocket, 'close');
      });

      expect(await responsePromise).toMatchObject({
        status: 201,
        headers: { connection: 'close' },
      });
      expect(await exitPromise).toMatchObject({ exitCode: 0, stderr: '' });
    },
  );

  it('exits although a client never finishes its request body', async () => {
    const server = await startServer(spot.testApp.databaseUrl);
    await sendRequestHead(server, [
      'POST /reports HTTP/1.1',
      'content-type: application/json',
      'content-length: 100',
      'expect: 100-continue',
    ]);
    expect(await server.stop('SIGTERM')).toMatchObject({ exitCode: 0 });
  });
});
