import { Dependencies, Injectable } from '@nestjs/common';
import { groupBy } from '../common/group-by.js';
import { DatabaseService } from '../database/database.service.js';
import { COUNTING_REASONS } from './report-rules.js';

@Injectable()
@Dependencies(DatabaseService)
export class ReportsRepository {
  constructor(database) {
    this.database = database;
  }

  /**
   * Serializes all changes to these spots' reports, and returns the spots that exist. It is a
   * statement of its own, so that the next statement sees what the previous lock holder committed.
   */
  async lockSpots(transaction, spotIds) {
    const { rows } = await transaction.query(
      `SELECT id, name, status FROM spots WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
      [spotIds],
    );
    return rows;
  }

  async hasReport(id) {
    const { rowCount } = await this.database.query(
      'SELECT FROM reports WHERE id = $1',
      [id],
    );
    return rowCount > 0;
  }

  async findReportContent(transaction, id) {
    const { rows } = await transaction.query(
      `SELECT spot_id AS "spotId", reason, comment, device_token AS "deviceToken"
       FROM reports WHERE id = $1`,
      [id],
    );
    return rows[0];
  }

  /** Returns false when the id is stored, or the install reported the spot within 24 hours. */
  async insertReport(transaction, report) {
    const { rowCount } = await transaction.query(
      `INSERT INTO reports (id, spot_id, device_token, reason, comment, created_at)
       SELECT $1, $2, $3, $4, $5, $6
       WHERE NOT EXISTS (
         SELECT FROM reports
         WHERE spot_id = $2 AND device_token = $3
           AND received_at > statement_timestamp() - interval '24 hours'
       )
       ON CONFLICT (id) DO NOTHING`,
      [
        report.id,
        report.spotId,
        report.deviceToken,
        report.reason,
        report.comment,
        report.createdAt,
      ],
    );
    return rowCount > 0;
  }

  /** Maps spot ids to their undismissed reports with a counting reason, oldest first. */
  async findCountingReports(transaction, spotIds) {
    const { rows } = await transaction.query(
      `SELECT id, spot_id AS "spotId", device_token AS "deviceToken", received_at AS "receivedAt"
       FROM reports WHERE spot_id = ANY($1) AND reason = ANY($2) AND state <> 'dismissed'
       ORDER BY received_at`,
      [spotIds, COUNTING_REASONS],
    );
    return groupBy(rows, report => report.spotId);
  }

  /** @param {{id: string, status: string, reportCount: number, appliedIds: string[]}[]} spots */
  async saveEvaluations(transaction, spots) {
    const spotIds = spots.map(spot => spot.id);
    // An unchanged spot is not written, so its tile stays cached.
    await transaction.query(
      `UPDATE spots SET status = evaluation.status, report_count = evaluation.report_count
       FROM unnest($1::text[], $2::text[], $3::integer[]) AS evaluation (id, status, report_count)
       WHERE spots.id = evaluation.id
         AND (spots.status, spots.report_count) <> (evaluation.status, evaluation.report_count)`,
      [
        spotIds,
        spots.map(spot => spot.status),
        spots.map(spot => spot.reportCount),
      ],
    );
    await transaction.query(
      `UPDATE reports SET state = CASE WHEN id = ANY($2) THEN 'applied' ELSE 'new' END
       WHERE spot_id = ANY($1) AND state <> 'dismissed' AND (state = 'applied') <> (id = ANY($2))`,
      [spotIds, spots.flatMap(spot => spot.appliedIds)],
    );
  }
}
