import {
  ConflictException,
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import {
  COUNTING_REASONS,
  evaluateReports,
  getMoreSevereStatus,
} from './report-rules.js';
import { ReportsRepository } from './reports.repository.js';

@Injectable()
@Dependencies(DatabaseService, ReportsRepository)
export class ReportsService {
  constructor(database, reportsRepository) {
    this.database = database;
    this.reportsRepository = reportsRepository;
  }

  /** Stores `report` once and applies the flag and hide rules, in one transaction. */
  async submitReport(report) {
    // The rejection is thrown afterwards, because a transaction that throws loses its connection.
    const rejection = await this.database.runTransaction(transaction =>
      this.#storeReport(transaction, report),
    );
    if (rejection) {
      throw rejection;
    }
    return { id: report.id };
  }

  /** Returns the HttpException that rejects `report`, or null. */
  async #storeReport(transaction, report) {
    const [spot] = await this.reportsRepository.lockSpots(transaction, [
      report.spotId,
    ]);
    if (!spot) {
      return new UnprocessableEntityException(
        'spotId: must be the id of a spot',
      );
    }
    if (!(await this.reportsRepository.insertReport(transaction, report))) {
      return this.#getDuplicateRejection(transaction, report);
    }
    if (COUNTING_REASONS.includes(report.reason)) {
      await this.#escalateSpot(transaction, spot);
    }
    return null;
  }

  async #getDuplicateRejection(transaction, report) {
    const storedContent = await this.reportsRepository.findReportContent(
      transaction,
      report.id,
    );
    if (!storedContent) {
      return new ConflictException('Already reported today');
    }
    const isResend = Object.entries(storedContent).every(
      ([fieldName, value]) => report[fieldName] === value,
    );
    return isResend
      ? null
      : new UnprocessableEntityException('id: belongs to a different report');
  }

  async #escalateSpot(transaction, spot) {
    const reportsBySpotId = await this.reportsRepository.findCountingReports(
      transaction,
      [spot.id],
    );
    const evaluation = evaluateReports(reportsBySpotId.get(spot.id));
    const status = getMoreSevereStatus(spot.status, evaluation.status);
    await this.reportsRepository.saveEvaluations(transaction, [
      { ...evaluation, id: spot.id, status },
    ]);
  }
}
