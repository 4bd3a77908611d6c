import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const servers = [];

async function startTcpServer(handleConnection) {
  const server = createServer(handleConnection);
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

const startUnavailableDatabase = () =>
  startTcpServer(socket => socket.destroy());

/** Answers the startup message with the ErrorResponse that PostgreSQL sends for a wrong password. */
function rejectLogin(socket) {
  const fields = Buffer.from(
    'SFATAL\0C28P01\0Mpassword authentication failed\0\0',
  );
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  socket.once('data', () => socket.end(Buffer.concat([header, fields])));
}

const getDatabaseUrl = port => `postgres://kokoden:secret@127.0.0.1:${port}`;

/** The default environment has no usable database, so a script can never start its slow steps. */
async function runScript(fileName, environment, cwd = PROJECT_DIRECTORY) {
  const scriptPath = path.join(PROJECT_DIRECTORY, 'dev/scripts', fileName);
  const env = {
    CHROMIUM_PATH: process.execPath,
    DATABASE_URL: getDatabaseUrl(await startUnavailableDatabase()),
    PORT: '0',
    RCT_METRO_PORT: '0',
    PREVIEW_PORT: '0',
    ...environment,
  };
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [scriptPath],
      { cwd, env },
      (error, stdout, stderr) =>
        resolve({
          exitCode: error?.code,
          lines: `${stdout}${stderr}`.trimEnd().split('\n'),
        }),
    );
  });
}

function expectOneLineFailure(result, expectedLine) {
  expect(result).toEqual({ exitCode: 1, lines: [expectedLine] });
}

afterEach(() => {
  servers.splice(0).forEach(server => server.close());
});

describe.each(['startDevelopment.mjs', 'runTests.mjs'])('%s', fileName => {
  test('names the address of an unavailable database', async () => {
    expectOneLineFailure(
      await runScript(fileName),
      expect.stringMatching(
        /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .* Start it/,
      ),
    );
  });

  test('names the user of a rejected login', async () => {
    const port = await startTcpServer(rejectLogin);

    expectOneLineFailure(
      await runScript(fileName, { DATABASE_URL: getDatabaseUrl(port) }),
      `PostgreSQL at 127.0.0.1:${port} rejected the login of user "kokoden". Set DATABASE_URL to postgres://USER:PASSWORD@127.0.0.1:${port}.`,
    );
  });

  test('names the form of a valid DATABASE_URL', async () => {
    expectOneLineFailure(
      await runScript(fileName, { DATABASE_URL: 'not a URL' }),
      expect.stringContaining('DATABASE_URL must have the form postgres://'),
    );
  });

  test("names the command that installs the server's packages", async () => {
    expectOneLineFailure(
      await runScript(fileName, {}, __dirname),
      expect.stringContaining('Run `npm ci --prefix server`'),
    );
  });
});

test.each(['PORT', 'RCT_METRO_PORT', 'PREVIEW_PORT'])(
  'startDevelopment.mjs names %s when its port is in use',
  async variableName => {
    const port = await startTcpServer();

    expectOneLineFailure(
      await runScript('startDevelopment.mjs', { [variableName]: port }),
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`,
    );
  },
);

test('runTests.mjs names CHROMIUM_PATH when Chromium is missing', async () => {
  expectOneLineFailure(
    await runScript('runTests.mjs', { CHROMIUM_PATH: '/missing/chromium' }),
    'Chromium was not found at /missing/chromium. Install it, or set CHROMIUM_PATH to its executable.',
  );
});
