import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runCli, spawnCli } from '../support/processes.js';
import { startTestApp } from '../support/test-app.js';

const POLL_INTERVAL_MS = 50;
const TOWNS_CSV = `\uFEFF都道府県名,市区町村名,大字町丁目名,小字・通称名,緯度,経度
東京都,渋谷区,道玄坂一丁目,,35.61,139.61
東京都,渋谷区,道玄坂二丁目,,35.63,139.63
東京都,渋谷区,円山町,,,
長野県,北佐久郡軽井沢町,大字長倉,,36.3,138.5
静岡県,浜松市中区,三組町,,34.7,137.7
`;
const STATIONS_HEADER =
  'original_name,name_kana,lat,lng,prefecture,address,closed';
const STATIONS_CSV = `${STATIONS_HEADER}
木漏日台,こもれびだい,35.7,139.5,13,東京都小金井市本町1,0
渋谷,しぶや,35.66,139.7,13,渋谷区渋谷2,0
代官山,だいかんやま,35.648,139.703,13,渋谷区代官山町,1
`;

let testApp;
let fixtureDirectory;
let importArguments;
let importResult;

async function writeFixture(fileName, content) {
  const filePath = path.join(fixtureDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

const getPlaces = async q =>
  (await testApp.http.get('/places').query({ q }).expect(200)).body.places;

beforeAll(async () => {
  testApp = await startTestApp();
  fixtureDirectory = await mkdtemp(path.join(tmpdir(), 'kokoden-places-'));
  importArguments = [
    'places:import',
    `--towns-file=${await writeFixture('latest.csv.gz', gzipSync(TOWNS_CSV))}`,
    `--stations-file=${await writeFixture('station.csv', STATIONS_CSV)}`,
  ];
  importResult = await runCli(testApp.databaseUrl, importArguments);
});
afterAll(async () => {
  await testApp.stop();
  await rm(fixtureDirectory, { recursive: true });
});

describe('places:import', () => {
  it('prints its counts', () => {
    expect(importResult).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(
        /^Imported \d{4} stations, .* \d{6} postal codes/,
      ),
    });
  });

  it('serves the same places before, during and after a repeated import', async () => {
    const expectedPlaces = await getPlaces('渋谷');

    const { child, result } = spawnCli(testApp.databaseUrl, importArguments);
    while (child.exitCode === null) {
      await setTimeout(POLL_INTERVAL_MS);
      expect(await getPlaces('渋谷')).toEqual(expectedPlaces);
    }

    expect(await result).toEqual(importResult);
  }, 120_000);
});

describe('places:import --towns-file', () => {
  it.each([
    ['at the median of its blocks', '1500043', 35.62, 139.62],
    [
      'that the file writes with its county and 大字',
      '軽井沢町長倉',
      36.3,
      138.5,
    ],
    [
      'that the file has under a former ward',
      '浜松市中央区三組町',
      34.7,
      137.7,
    ],
  ])('locates a town %s', async (_description, q, lat, lng) => {
    expect(await getPlaces(q)).toMatchObject([
      { lat, lng, isApproximate: false },
    ]);
  });

  it('keeps the estimate for a town without coordinates', async () => {
    expect(await getPlaces('渋谷区円山町')).toMatchObject([
      { lat: expect.closeTo(35.66, 1), isApproximate: true },
    ]);
  });
});

describe('places:import --stations-file', () => {
  it('adds a new station', async () => {
    expect(await getPlaces('Komorebidai, Koganei')).toMatchObject([
      {
        name: '木漏日台駅',
        nameEn: 'Komorebidai Station',
        prefecture: '東京都',
      },
    ]);
  });

  it('moves a known station without duplicating it', async () => {
    expect(await getPlaces('渋谷駅 東京都')).toMatchObject([
      { lat: 35.66, lng: 139.7 },
    ]);
  });

  it('removes a closed station', async () => {
    expect((await getPlaces('渋谷区 代官山')).map(place => place.name)).toEqual(
      ['渋谷区代官山町'],
    );
  });

  it.each([
    ['the towns file', TOWNS_CSV, 'lacks the columns original_name'],
    ['an empty file', '', 'lacks the columns'],
    ['a header alone', STATIONS_HEADER, 'has no rows'],
    [
      'swapped coordinates',
      `${STATIONS_HEADER}\n渋谷,しぶや,139.7,35.66,13,,0`,
      'invalid lat "139.7" in row 2',
    ],
    [
      'a truncated row',
      `${STATIONS_CSV}新宿,しんじゅく,35.69`,
      'invalid lng "" in row 5',
    ],
    [
      'Shift_JIS',
      Buffer.from([0x8f, 0x61, 0x92, 0x4a]),
      'not valid for encoding utf-8',
    ],
  ])(
    'rejects %s in one line',
    async (_description, content, expectedMessage) => {
      const filePath = await writeFixture('invalid.csv', content);

      const { exitCode, stderr } = await runCli(testApp.databaseUrl, [
        'places:import',
        '--stations-file',
        filePath,
      ]);

      expect(exitCode).toBe(1);
      expect(stderr.trim().split('\n')).toEqual([
        expect.stringContaining(expectedMessage),
      ]);
    },
  );
});
