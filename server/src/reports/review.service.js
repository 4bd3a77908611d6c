import { Dependencies, Injectable } from '@nestjs/common';
import { OperatorError } from '../common/operator-error.js';
import { DatabaseService } from '../database/database.service.js';
import { evaluateReports } from './report-rules.js';
import { ReportsRepository } from './reports.repository.js';
import { ReviewRepository } from './review.repository.js';

/** @typedef {{id: string, name: string, previousStatus: string, status: string}} StatusChange */

/** The operator's review of reports. */
@Injectable()
@Dependencies(DatabaseService, ReportsRepository, ReviewRepository)
export class ReviewService {
  constructor(database, reportsRepository, reviewRepository) {
    this.database = database;
    this.reportsRepository = reportsRepository;
    this.reviewRepository = reviewRepository;
  }

  async getReviewQueue({ spotIds, limit }) {
    await this.#assertIdsExist({ spotIds });
    const { spots, totalCount } = await this.reviewRepository.findReviewQueue({
      spotIds,
      limit,
    });
    const reportsBySpotId = await this.reviewRepository.findUndismissedReports({
      spotIds: spots.map(spot => spot.id),
    });
    return {
      spots: spots.map(spot => ({
        ...spot,
        reports: reportsBySpotId.get(spot.id) ?? [],
      })),
      totalCount,
    };
  }

  /**
   * @param {import('./review.repository.js').ReportFilter} filter
   * @returns {Promise<{dismissedCount: number, changes: StatusChange[]}>}
   */
  async dismissReports(filter, { isDryRun = false } = {}) {
    await this.#assertIdsExist(filter);
    const matches = await this.reviewRepository.findUndismissedReports(filter);
    const spotIds = [...matches.keys()];
    const reportIds = [...matches.values()].flat().map(report => report.id);
    const dismissedIds = new Set(reportIds);

    return this.database.runTransaction(async transaction => {
      const spots = await this.reportsRepository.lockSpots(
        transaction,
        spotIds,
      );
      const reportsBySpotId = await this.reportsRepository.findCountingReports(
        transaction,
        spotIds,
      );
      const changes = spots.map(spot =>
        evaluateDismissal(
          spot,
          reportsBySpotId.get(spot.id) ?? [],
          dismissedIds,
        ),
      );
      if (!isDryRun) {
        await this.reviewRepository.dismissReports(transaction, reportIds);
        await this.reportsRepository.saveEvaluations(transaction, changes);
      }
      return { dismissedCount: reportIds.length, changes };
    });
  }

  /** @returns {Promise<StatusChange[]>} */
  async verifySpots(spotIds) {
    await this.#assertIdsExist({ spotIds });
    return this.database.runTransaction(async transaction => {
      const spots = await this.reportsRepository.lockSpots(
        transaction,
        spotIds,
      );
      await this.reviewRepository.setVerifiedToday(transaction, spotIds);
      return spots.map(spot => ({
        ...spot,
        previousStatus: spot.status,
        status: 'active',
      }));
    });
  }

  async #assertIdsExist({ spotIds = [], reportIds = [] }) {
    assertAllFound(
      'spot',
      spotIds,
      await this.reviewRepository.findExistingSpotIds(spotIds),
    );
    assertAllFound(
      'report',
      reportIds,
      await this.reviewRepository.findExistingReportIds(reportIds),
    );
  }
}

function evaluateDismissal(spot, countingReports, dismissedIds) {
  const evaluation = evaluateReports(
    countingReports.filter(report => !dismissedIds.has(report.id)),
  );
  // A status that the reports do not explain was set by the operator, so it stays.
  const isStatusFromReports =
    spot.status === evaluateReports(countingReports).status;
  return {
    ...spot,
    ...evaluation,
    previousStatus: spot.status,
    status: isStatusFromReports ? evaluation.status : spot.status,
  };
}

function assertAllFound(entityName, requestedIds, foundIds) {
  const foundIdSet = new Set(foundIds);
  const missingIds = requestedIds.filter(id => !foundIdSet.has(id));
  if (missingIds.length > 0) {
    const idList = missingIds.map(id => JSON.stringify(id)).join(', ');
    throw new OperatorError(
      `No ${entityName} has the id ${idList}. Nothing was changed.`,
    );
  }
}
