import { spawnSync } from 'node:child_process';

function runCheck(apiUrl) {
  return spawnSync(process.execPath, ['tools/bundle/checkReleaseApiUrl.mjs'], {
    encoding: 'utf8',
    env: { ...process.env, KOKODEN_API_URL: apiUrl },
  });
}

test('prints an HTTPS URL', () => {
  expect(runCheck('https://api.example.com')).toMatchObject({
    status: 0,
    stdout: 'https://api.example.com\n',
  });
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'fails and names the value %s',
  apiUrl => {
    expect(runCheck(apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`its value is "${apiUrl}"`),
    });
  },
);
