import { describe, expect, it } from 'vitest';
import { truncate } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { createCsv } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

describe('an invalid CSV', () => {
  it.each([
    ['lat', '139.7'],
    ['lng', 'east'],
    ['name', ''],
    ['name', '#N/A'],
    ['closedDays', '#REF!'],
    ['postalCode', '12-34'],
    ['prefecture', '東'],
    ['hasOutlet', '△'],
    ['hasOutlet', 'あり？'],
    ['hasOutlet', 'あり（使用不可）'],
    ['lastVerifiedAt', '01/02/2026'],
    ['lastVerifiedAt', '2026-02-30'],
    ['lastVerifiedAt', '0000-01-01'],
    ['lastVerifiedAt', '2999-01-01'],
  ])(
    'names the row, the column %s and the value "%s"',
    async (column, value) => {
      await expect(
        importer.importCsv({ id: 'a' }, { id: 'b', [column]: value }),
      ).rejects.toThrow(`row 3, column ${column}: "${value}" must`);
    },
  );

  it('writes none of its valid rows', async () => {
    await expect(
      importer.importCsv({ id: 'a' }, { id: 'b', lat: 'x' }),
    ).rejects.toThrow('Nothing was written.');
    expect(await importer.getSpots()).toEqual([]);
  });

  it('counts title, empty and multi-line rows as a spreadsheet does', async () => {
    await expect(
      importer.importContent('Title\n\nname,lat,lng\n"a\nb",35,139\n\nc,x,139'),
    ).rejects.toThrow('row 6, column lat');
  });

  it.each([
    ['has no header', 'a,35,139', 'has no header'],
    ['is empty', '', 'has no header'],
    ['lacks a required column', 'name,lat\na,35', 'the header lacks lng'],
    [
      'has a column twice',
      'name,店名,lat,lng\na,b,35,139',
      'name and 店名 both give name',
    ],
    [
      'has an unquoted delimiter',
      'name,lat,lng\na,b,35,139',
      'row 2 has 4 cells',
    ],
    [
      'has an unclosed quote',
      'name,lat,lng\n"a,35,139',
      'row 2: Quoted field unterminated',
    ],
    [
      'has one id for two stores',
      'id,name,lat,lng\n1,a,35,139\n1,b,36,139',
      'row 3 repeats the store "1"',
    ],
    [
      'has a misnamed outlet column',
      'name,lat,lng,電源席\na,35,139,なし',
      '"電源席" is unknown',
    ],
  ])('is rejected when it %s', async (_description, text, expectedMessage) => {
    await expect(importer.importContent(text)).rejects.toThrow(expectedMessage);
  });

  it.each(['土日祝営業時間', '営業時間(平日)', '臨時休業', '閉店日', '状態'])(
    'is rejected when it has the unknown column %s, which may close a store',
    async header => {
      await expect(importer.importCsv({ [header]: '' })).rejects.toThrow(
        `"${header}" is unknown`,
      );
    },
  );

  it('lists the first 20 errors and counts the rest', async () => {
    await expect(
      importer.importCsv(...Array(25).fill({ lat: 'x' })),
    ).rejects.toThrow(/row 21, .*\n5 more errors/);
  });
});

describe('a warning', () => {
  it('names the row of hours that cannot be parsed, which become unknown', async () => {
    const { warnings } = await importer.importCsv({
      hours: '10時から日没まで',
    });
    expect(warnings).toEqual([
      expect.stringContaining('row 2: cannot parse the hours'),
    ]);
    expect(await importer.getOnlySpot()).toMatchObject({
      hours: [],
      hoursNote: '10時から日没まで',
    });
  });

  it('names the closed days that make the hours unknown', async () => {
    const { warnings } = await importer.importCsv({
      hours: '10:00-19:00',
      closedDays: '日曜午後',
    });
    expect(warnings).toEqual([
      expect.stringContaining('with the closed days "日曜午後"'),
    ]);
  });

  it('names an unknown column', async () => {
    const { warnings } = await importer.importCsv({ 電話: '03-0000-0000' });
    expect(warnings).toEqual([
      expect.stringContaining('unknown columns "電話"'),
    ]);
  });
});

describe('an unusable file', () => {
  const { importPath } = importer;

  it.each([
    [201, 'the limit of one import is 200 MB'],
    [26, 'larger than 25 MB, the limit for a CSV'],
  ])('is refused at %i MB', async (megabytes, expectedMessage) => {
    const path = await importer.writeFile('');
    await truncate(path, megabytes * 1e6);
    await expect(importPath(path)).rejects.toThrow(expectedMessage);
  });

  it('is named when it does not exist', async () => {
    await expect(importPath('missing.csv')).rejects.toThrow(
      /Cannot read .*missing\.csv/,
    );
  });

  it.each([
    ['{"features": [', 'is not valid JSON'],
    ['{"type": "Feature"}', 'is not a GeoJSON FeatureCollection'],
  ])('is named when its content is %s', async (text, expectedMessage) => {
    await expect(importer.importContent(text)).rejects.toThrow(expectedMessage);
  });
});

describe('a .gz file', () => {
  const importGzip = async bytes =>
    importer.importPath(await importer.writeFile(bytes, '.gz'));

  it('is decompressed', async () => {
    await importGzip(gzipSync(createCsv({ name: '喫茶さくら' })));
    expect((await importer.getOnlySpot()).name).toBe('喫茶さくら');
  });

  it('is refused when it decompresses past the limit', async () => {
    const members = Array(201).fill(gzipSync(Buffer.alloc(1e6)));
    await expect(importGzip(Buffer.concat(members))).rejects.toThrow(
      'decompresses to more than 200 MB',
    );
  });

  it('is named when it is truncated', async () => {
    const bytes = gzipSync(createCsv({})).subarray(0, 40);
    await expect(importGzip(bytes)).rejects.toThrow(
      /Cannot read .*\.gz: unexpected end of file/,
    );
  });
});
