import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  readStations,
  readTowns,
  SAMPLE_SPOTS_FILE,
} from '../samples/dataFiles.mjs';
import { generateSampleSpots } from '../samples/generateSampleSpots.mjs';

const spots = generateSampleSpots(readStations(), readTowns());
// One spot per line keeps diffs readable.
const lines = spots.map(spot => JSON.stringify(spot));
writeFileSync(SAMPLE_SPOTS_FILE, `[\n${lines.join(',\n')}\n]\n`);
console.log(
  `Wrote ${spots.length} spots to ${fileURLToPath(SAMPLE_SPOTS_FILE)}.`,
);
