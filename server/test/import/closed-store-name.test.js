import { describe, expect, it } from 'vitest';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

describe('a name that labels its store as closed', () => {
  it.each([
    '【閉店】喫茶さくら',
    '喫茶さくら（改装のため休業中）',
    '喫茶さくら ※閉店しました',
    '【休業】喫茶さくら',
    '【臨時休業】喫茶さくら',
    '喫茶さくら（営業休止中）',
    '喫茶さくら ※一時休業',
  ])('removes the spot when a CSV has %s', async name => {
    await importer.importCsv({ name: '喫茶さくら' });
    await importer.importCsv({ name });
    expect(await importer.getSpots()).toEqual([]);
  });

  it('removes the spot when an edited export has it', async () => {
    await importer.importCsv({ name: '喫茶さくら' });
    await importer.importEditedExport({ name: '【閉店】喫茶さくら' });
    expect(await importer.getSpots()).toEqual([]);
  });

  it("adds no spot when it is OpenStreetMap's branch", async () => {
    await importer.importOsm({ branch: '閉店' });
    expect(await importer.getSpots()).toEqual([]);
  });

  it.each([
    '喫茶さくら(3月閉店予定)',
    '喫茶さくら(日曜休業)',
    '喫茶さくら ※臨時休業あり',
  ])('is not recognized in %s', async name => {
    await importer.importCsv({ name });

    expect((await importer.getOnlySpot()).name).toBe(name);
  });
});
