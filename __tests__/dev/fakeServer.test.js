import { createFakeBackend } from '../../dev/fakeServer/fakeBackend.mjs';
import { startFakeHttpServer } from '../../dev/fakeServer/httpServer.mjs';

const SPOT = { id: 'spot-1', lat: 35.6595, lng: 139.7005, status: 'active' };

describe('createFakeBackend', () => {
  test('copies the spots that it receives', () => {
    const spots = [{ ...SPOT }];

    createFakeBackend({ spots }).spots[0].status = 'hidden';

    expect(spots).toEqual([SPOT]);
  });

  test('returns responses that later changes do not affect', () => {
    const backend = createFakeBackend({ spots: [SPOT] });
    const { body } = backend.handleRequest({
      method: 'GET',
      path: '/spots',
      query: { tiles: 'xn76f' },
    });

    backend.spots[0].status = 'flagged';

    expect(body.tiles[0].spots).toEqual([SPOT]);
  });

  test('stores a resent report once, at the time from getNowMs', () => {
    const backend = createFakeBackend({ spots: [SPOT], getNowMs: () => 1000 });
    const body = {
      id: '00000000-0000-4000-8000-000000000001',
      spotId: SPOT.id,
      reason: 'no_outlet',
      comment: '',
      deviceToken: '00000000-0000-4000-8000-000000000002',
      createdAt: '2027-01-07T03:00:00Z',
    };

    backend.handleRequest({ method: 'POST', path: '/reports', body });
    backend.handleRequest({ method: 'POST', path: '/reports', body });

    expect(backend.reports).toEqual([{ ...body, receivedAtMs: 1000 }]);
  });
});

describe('startFakeHttpServer', () => {
  let server;
  const fetchHealth = options => fetch(`${server.url}/health`, options);

  async function startServer(options) {
    server = await startFakeHttpServer(
      createFakeBackend({ spots: [] }),
      options,
    );
  }

  afterEach(() => server.close());

  test("returns 500 with the fault '500'", async () => {
    await startServer({ fault: '500' });

    expect((await fetchHealth()).status).toBe(500);
  });

  test("closes the connection with the fault 'drop'", async () => {
    await startServer({ fault: 'drop' });

    await expect(fetchHealth()).rejects.toHaveProperty(
      'cause.code',
      'UND_ERR_SOCKET',
    );
  });

  test('exceeds a client timeout that is shorter than delayMs', async () => {
    await startServer({ delayMs: 60_000 });

    await expect(
      fetchHealth({ signal: AbortSignal.timeout(300) }),
    ).rejects.toHaveProperty('name', 'TimeoutError');
  });

  test('responds normally once the fault is cleared', async () => {
    await startServer({ fault: 'drop' });

    server.settings.fault = undefined;

    expect((await fetchHealth()).status).toBe(200);
  });
});
