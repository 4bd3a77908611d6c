export const REASONS = {
  noOutlet: 'no outlet',
  noEvidence: 'no evidence of an outlet',
  closed: 'closed or not yet open',
  removed: 'removed by the operator',
  notListed: 'no longer a spot',
  notStore: 'not a named cafe, restaurant or charging point',
  noPosition: 'no position',
  outsideJapan: 'outside Japan',
  invalid: 'invalid',
  repeated: 'repeated in the input',
  otherSource: 'same store in another source',
  duplicate: 'same store listed twice',
  noRecord: 'no source lists it',
};

/** Counts the outcomes of one command and collects its messages. */
export class ImportSummary {
  counts = {
    added: 0,
    updated: 0,
    unchanged: 0,
    merged: 0,
    skipped: 0,
    removed: 0,
  };
  reasonCounts = { merged: {}, skipped: {}, removed: {} };
  corrections = [];
  warnings = [];

  addOutcome(outcome, reason) {
    this.counts[outcome] += 1;
    if (reason) {
      const countsByReason = this.reasonCounts[outcome];
      countsByReason[reason] = (countsByReason[reason] ?? 0) + 1;
    }
  }

  /** Returns a line for each outcome, with its reasons below it, most frequent first. */
  formatCounts() {
    return Object.entries(this.counts)
      .flatMap(([outcome, count]) => [
        `${outcome}: ${count}`,
        ...Object.entries(this.reasonCounts[outcome] ?? {})
          .sort((left, right) => right[1] - left[1])
          .map(([reason, reasonCount]) => `  ${reason}: ${reasonCount}`),
      ])
      .join('\n');
  }
}
