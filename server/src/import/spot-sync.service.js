import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { countOutcomes } from './count-outcomes.js';
import { AddressResolver } from './derivation/address-resolver.js';
import { deriveStores } from './derivation/derive-stores.js';
import {
  planRecordChanges,
  planSpotChanges,
} from './derivation/plan-changes.js';
import { planPatches } from './derivation/plan-patches.js';
import { REASONS } from './import-summary.js';
import { SourceRecordsRepository } from './source-records.repository.js';
import { SpotTableRepository } from './spot-table.repository.js';

/**
 * @typedef {object} Snapshot The database before a command.
 * @property {import('./source-record.js').SourceRecord[]} records
 * @property {Set<string>} spotIds
 * @property {Map<string, object>} derivedFieldsById
 */

/**
 * @typedef {object} Edit What a command changes.
 * @property {import('./source-record.js').SourceRecord[]} [records] All records after the command.
 * @property {Map<string, object>} [derivedFieldsById] Replaces the snapshot's as the baseline for changes.
 * @property {{id: string, origin: string, fields: object}[]} [corrections]
 * @property {string[]} [removedIds] Spots that no later import may add again.
 */

/** Derives the spots from all source records, and writes the difference in one transaction. */
@Injectable()
@Dependencies(DatabaseService, SourceRecordsRepository, SpotTableRepository)
export class SpotSyncService {
  #addressResolver;

  constructor(database, recordsRepository, spotsRepository) {
    this.database = database;
    this.recordsRepository = recordsRepository;
    this.spotsRepository = spotsRepository;
  }

  /** @param {(snapshot: Snapshot, transaction: object) => Promise<Edit>} createEdit */
  async syncSpots(
    { today, summary, isDryRun = false, onProgress = () => {} },
    createEdit,
  ) {
    this.#addressResolver ??= await AddressResolver.load();
    return this.database.runTransaction(async transaction => {
      onProgress('Loading the stored records');
      const snapshot = await this.#loadSnapshot(transaction);
      const {
        records = snapshot.records,
        derivedFieldsById = snapshot.derivedFieldsById,
        corrections = [],
        removedIds = [],
      } = await createEdit(snapshot, transaction);
      const baseline = { spotIds: snapshot.spotIds, derivedFieldsById };

      onProgress(`Deriving spots from ${records.length} records`);
      const stores = deriveStores(records, baseline, {
        today,
        summary,
        addressResolver: this.#addressResolver,
      });
      const changes = planSpotChanges(stores, baseline, new Set(removedIds));
      if (!isDryRun) {
        onProgress('Writing');
        await this.#writeWithoutLocks(transaction, {
          ...changes,
          ...planRecordChanges(stores, snapshot.records),
        });
      }

      // POST /reports waits for these row locks, so they are taken last.
      const deletedIds = new Set(changes.removals.map(({ id }) => id));
      const spots = await this.spotsRepository.lockSpots(
        transaction,
        [...changes.changedStores, ...corrections, ...changes.removals].map(
          ({ id }) => id,
        ),
      );
      const patches = planPatches(
        spots.filter(({ id }) => !deletedIds.has(id)),
        {
          changedStores: changes.changedStores,
          corrections,
          derivedFieldsById,
          summary,
        },
      );
      if (!isDryRun) {
        await this.spotsRepository.updateSpots(transaction, patches);
        await this.spotsRepository.deleteSpots(transaction, [...deletedIds]);
      }
      countOutcomes(summary, stores, { ...changes, patches });
      return summary;
    });
  }

  async #loadSnapshot(transaction) {
    await this.recordsRepository.acquireImportLock(transaction);
    return {
      records: await this.recordsRepository.findRecords(transaction),
      spotIds: new Set(await this.spotsRepository.findSpotIds(transaction)),
      derivedFieldsById:
        await this.recordsRepository.findDerivedFieldsById(transaction),
    };
  }

  /** The writes that lock no existing spot. */
  async #writeWithoutLocks(
    transaction,
    { savedRecords, deletedRecords, addedStores, changedStores, removals },
  ) {
    const isPermanent = ({ reason }) => reason === REASONS.removed;
    await this.recordsRepository.deleteRecords(transaction, deletedRecords);
    await this.recordsRepository.saveRecords(transaction, savedRecords);
    await this.recordsRepository.deleteDerivedFields(
      transaction,
      removals.filter(removal => !isPermanent(removal)).map(({ id }) => id),
    );
    await this.recordsRepository.saveDerivedFields(transaction, [
      ...addedStores,
      ...changedStores,
      ...removals.filter(isPermanent).map(({ id }) => ({ id, fields: {} })),
    ]);
    await this.spotsRepository.insertSpots(
      transaction,
      addedStores.map(({ id, fields }) => ({ id, ...fields })),
    );
  }
}
