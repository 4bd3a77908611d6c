import { Dependencies, Injectable } from '@nestjs/common';
import { getJapanDate } from '../common/japan-time.js';
import { classifyInput } from './classify-input.js';
import { findCorrections } from './csv/find-corrections.js';
import { refreshRecords } from './derivation/refresh-records.js';
import { assertNoErrors, ImportError } from './import-error.js';
import { ImportSummary } from './import-summary.js';
import { readSourceFiles } from './read-source-files.js';
import { SpotSyncService } from './spot-sync.service.js';
import { SpotTableRepository } from './spot-table.repository.js';
import { quoteValue } from './text.js';

/** The commands that change spots. Each resolves to an ImportSummary. */
@Injectable()
@Dependencies(SpotSyncService, SpotTableRepository)
export class ImportService {
  constructor(syncService, spotsRepository) {
    this.syncService = syncService;
    this.spotsRepository = spotsRepository;
  }

  /** @param {{sourceName: string, encoding: string, shouldPrune: boolean, isDryRun: boolean, onProgress: (text: string) => void}} options */
  async importFiles(paths, options) {
    const context = createContext(options);
    const { sourceName, shouldPrune, summary } = context;
    const fileContents = await readSourceFiles(paths, context);
    return this.syncService.syncSpots(
      context,
      async ({ records, spotIds, derivedFieldsById }, transaction) => {
        const knownSpotIds = new Set([
          ...spotIds,
          ...derivedFieldsById.keys(),
          ...records.flatMap(record => record.spotId ?? []),
        ]);
        const input = classifyInput(fileContents, knownSpotIds, context);
        const spots = await this.spotsRepository.findSpots(
          transaction,
          input.spotRows.map(row => row.values.id),
        );
        const isInSource = record => record.sourceName === sourceName;
        const sourceRecords = refreshRecords(
          records.filter(isInSource),
          input,
          { shouldPrune, spotIds, summary },
        );
        return {
          records: records
            .filter(record => !isInSource(record))
            .concat(sourceRecords),
          ...findCorrections(input.spotRows, spots, summary),
        };
      },
    );
  }

  removeSpots(ids) {
    return this.syncService.syncSpots(createContext(), ({ spotIds }) => {
      assertNoErrors(
        ids
          .filter(id => !spotIds.has(id))
          .map(id => `No spot has the id ${quoteValue(id)}.`),
      );
      return { removedIds: ids };
    });
  }

  /** Deletes a source's records. A spot that another source also lists stays, with that source's values. */
  removeSource(sourceName) {
    return this.syncService.syncSpots(
      createContext(),
      async (snapshot, transaction) => {
        const records = snapshot.records.filter(
          record =>
            ![record.sourceName, record.exportedFields?.sourceName].includes(
              sourceName,
            ),
        );
        const creditedIds = await this.spotsRepository.findSpotIds(
          transaction,
          sourceName,
        );
        const sqlSpotIds = creditedIds.filter(
          id => !snapshot.derivedFieldsById.has(id),
        );
        if (
          records.length === snapshot.records.length &&
          sqlSpotIds.length === 0
        ) {
          throw createUnknownSourceError(sourceName, snapshot.records);
        }
        // A derived spot that has no record is removed.
        const derivedFieldsById = new Map([
          ...snapshot.derivedFieldsById,
          ...sqlSpotIds.map(id => [id, {}]),
        ]);
        return { records, derivedFieldsById };
      },
    );
  }

  /** Discards the removal of each spot and its corrections, so that it has its sources' values. */
  restoreSpots(ids) {
    return this.syncService.syncSpots(
      createContext(),
      async (snapshot, transaction) => {
        const recordSpotIds = new Set(
          snapshot.records.map(record => record.spotId),
        );
        assertNoErrors(
          ids
            .filter(id => !recordSpotIds.has(id))
            .map(id => `No source lists a spot with the id ${quoteValue(id)}.`),
        );
        const spots = await this.spotsRepository.findSpots(transaction, ids);
        // A missing spot without derived fields is added, and one that equals them has no correction.
        const derivedFieldsById = new Map(snapshot.derivedFieldsById);
        ids.forEach(id => derivedFieldsById.delete(id));
        spots.forEach(spot => derivedFieldsById.set(spot.id, spot));
        return { derivedFieldsById };
      },
    );
  }
}

function createUnknownSourceError(sourceName, records) {
  const knownNames = new Set(records.map(record => record.sourceName));
  const nameList = [...knownNames].sort().map(quoteValue).join(', ');
  return new ImportError(
    `No source has the name ${quoteValue(sourceName)}. Imported sources: ${nameList || 'none'}.`,
  );
}

function createContext(options) {
  return {
    ...options,
    today: getJapanDate(new Date()),
    summary: new ImportSummary(),
  };
}
