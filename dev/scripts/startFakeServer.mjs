import { parseArgs } from 'node:util';
import { createFakeBackend } from '../fakeServer/fakeBackend.mjs';
import { startFakeHttpServer } from '../fakeServer/httpServer.mjs';
import { readSampleSpots } from '../samples/dataFiles.mjs';
import { readSamplePlaces } from '../samples/samplePlaces.mjs';
import { checkPortIsFree } from './prerequisites.mjs';
import { exitWithError, SetupError } from './setupError.mjs';

const USAGE =
  'Usage: npm run fake-server -- [--port N] [--delay MS] [--fault drop|500]';
const OPTIONS = {
  port: { type: 'string', default: '3000' },
  delay: { type: 'string', default: '0' },
  fault: { type: 'string' },
};

function parseOptions() {
  let values;
  try {
    ({ values } = parseArgs({ options: OPTIONS }));
  } catch {
    throw new SetupError(USAGE);
  }
  const { port, delay, fault } = values;
  if (!/^\d+$/.test(delay) || ![undefined, 'drop', '500'].includes(fault)) {
    throw new SetupError(USAGE);
  }
  return { port: Number(port), delayMs: Number(delay), fault };
}

async function startFakeServer() {
  const options = parseOptions();
  await checkPortIsFree(options.port, '--port');
  const backend = createFakeBackend({
    spots: readSampleSpots(),
    places: readSamplePlaces(),
  });
  const { url } = await startFakeHttpServer(backend, options);
  console.log(
    `Serving ${backend.spots.length} fictional sample spots at ${url} (delay: ${options.delayMs} ms, fault: ${options.fault ?? 'none'}).`,
  );
}

await startFakeServer().catch(exitWithError);
