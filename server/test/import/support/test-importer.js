import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { ExportService } from '../../../src/import/export.service.js';
import { ImportService } from '../../../src/import/import.service.js';
import { SourceRecordsRepository } from '../../../src/import/source-records.repository.js';
import { SpotSyncService } from '../../../src/import/spot-sync.service.js';
import { SpotTableRepository } from '../../../src/import/spot-table.repository.js';
import { RAISED_RATE_LIMIT } from '../../support/report-fixtures.js';
import { startTestApp } from '../../support/test-app.js';
import {
  createAllThePlaces,
  createCsv,
  createOsm,
  editCsv,
} from './source-files.js';

/** Registers hooks that give each test an empty database, and returns operations on it. */
export function setUpImporter() {
  const spotsRepository = new SpotTableRepository();
  let directory;
  let fileCount = 0;

  const importer = {
    testApp: null,
    service: null,
    async writeFile(content, extension = '') {
      const filePath = path.join(directory, `input-${++fileCount}${extension}`);
      await writeFile(filePath, content);
      return filePath;
    },
    importPath(filePath, options) {
      return importer.service.importFiles([filePath], {
        sourceName: 'survey',
        encoding: 'utf-8',
        onProgress: () => {},
        ...options,
      });
    },
    importContent: async (content, options) =>
      importer.importPath(await importer.writeFile(content), options),
    importCsv: (...rows) => importer.importContent(createCsv(...rows)),
    importOsm: (...features) =>
      importer.importContent(createOsm(...features), {
        sourceName: 'OpenStreetMap',
      }),
    importAllThePlaces: (feature, collectionDate) =>
      importer.importContent(createAllThePlaces(feature, collectionDate), {
        sourceName: 'All The Places',
      }),
    exportCsv: () =>
      new ExportService(importer.testApp.database, spotsRepository).exportCsv(),
    importEditedExport: async cells =>
      importer.importContent(editCsv(await importer.exportCsv(), cells), {
        sourceName: 'corrections',
      }),
    runSql: statement => importer.testApp.database.query(statement),
    getSpots: () => spotsRepository.findSpots(importer.testApp.database),
    async getOnlySpot() {
      const spots = await importer.getSpots();
      expect(spots).toHaveLength(1);
      return spots[0];
    },
    clearDatabase: () =>
      importer.runSql(
        'DELETE FROM spots; DELETE FROM source_records; DELETE FROM derived_spots',
      ),
  };

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'kokoden-import-'));
    importer.testApp = await startTestApp(RAISED_RATE_LIMIT);
    importer.service = new ImportService(
      new SpotSyncService(
        importer.testApp.database,
        new SourceRecordsRepository(),
        spotsRepository,
      ),
      spotsRepository,
    );
  });
  afterAll(async () => {
    await importer.testApp.stop();
    await rm(directory, { recursive: true });
  });
  beforeEach(async () => {
    await importer.clearDatabase();
  });
  return importer;
}
