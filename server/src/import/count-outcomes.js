import { REASONS } from './import-summary.js';

/**
 * Counts each incoming record once, and each spot that was written without one. A record that
 * joins another record's spot is "merged", also when it changes that spot.
 */
export function countOutcomes(
  summary,
  stores,
  { addedStores, patches, removals },
) {
  const outcomesById = new Map([
    ...addedStores.map(({ id }) => [id, 'added']),
    ...patches.map(({ id }) => [id, 'updated']),
  ]);
  for (const { id, records, skipReason } of stores) {
    for (const record of records.filter(({ origin }) => origin)) {
      if (skipReason) {
        summary.addOutcome('skipped', skipReason);
      } else if (record.spotId === id || outcomesById.get(id) === 'added') {
        summary.addOutcome(outcomesById.get(id) ?? 'unchanged');
        outcomesById.delete(id);
      } else {
        const hasOtherSource = records.some(
          other => other.sourceName !== record.sourceName,
        );
        summary.addOutcome(
          'merged',
          hasOtherSource ? REASONS.otherSource : REASONS.duplicate,
        );
        outcomesById.delete(id);
      }
    }
  }
  for (const outcome of outcomesById.values()) {
    summary.addOutcome(outcome);
  }
  for (const { reason } of removals) {
    summary.addOutcome('removed', reason);
  }
}
