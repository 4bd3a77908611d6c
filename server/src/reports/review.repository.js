import { Dependencies, Injectable } from '@nestjs/common';
import { groupBy } from '../common/group-by.js';
import { DatabaseService } from '../database/database.service.js';

/** @typedef {{reportIds?: string[], spotIds?: string[], start?: Date, end?: Date}} ReportFilter A report must match every given field. `end` is exclusive. */

@Injectable()
@Dependencies(DatabaseService)
export class ReviewRepository {
  constructor(database) {
    this.database = database;
  }

  async findExistingSpotIds(spotIds) {
    const { rows } = await this.database.query(
      'SELECT id FROM spots WHERE id = ANY($1)',
      [spotIds],
    );
    return rows.map(row => row.id);
  }

  async findExistingReportIds(reportIds) {
    const { rows } = await this.database.query(
      'SELECT id FROM reports WHERE id = ANY($1)',
      [reportIds],
    );
    return rows.map(row => row.id);
  }

  /** Returns the spots that are not active or have an undismissed report, worst first. */
  async findReviewQueue({ spotIds, limit }) {
    const { rows } = await this.database.query(
      `SELECT id, name, address, status, report_count AS "reportCount",
         count(*) OVER ()::integer AS "totalCount"
       FROM spots LEFT JOIN (
         SELECT spot_id, count(DISTINCT device_token) AS install_count,
           max(received_at) AS last_received_at
         FROM reports WHERE state <> 'dismissed' GROUP BY spot_id
       ) AS undismissed ON spot_id = id
       WHERE (status <> 'active' OR spot_id IS NOT NULL) AND ($1::text[] IS NULL OR id = ANY($1))
       ORDER BY array_position('{hidden,flagged,active}', status), report_count DESC,
         install_count DESC NULLS LAST, last_received_at DESC, id
       LIMIT $2`,
      [spotIds, limit],
    );
    return { spots: rows, totalCount: rows[0]?.totalCount ?? 0 };
  }

  /**
   * Maps spot ids to their undismissed reports that match `filter`, newest first.
   *
   * @param {ReportFilter} filter
   */
  async findUndismissedReports({ reportIds, spotIds, start, end }) {
    const { rows } = await this.database.query(
      `SELECT id, spot_id AS "spotId", reason, comment, device_token AS "deviceToken",
         received_at AS "receivedAt"
       FROM reports
       WHERE state <> 'dismissed'
         AND ($1::text[] IS NULL OR id = ANY($1))
         AND ($2::text[] IS NULL OR spot_id = ANY($2))
         AND ($3::timestamptz IS NULL OR received_at >= $3)
         AND ($4::timestamptz IS NULL OR received_at < $4)
       ORDER BY received_at DESC`,
      [reportIds, spotIds, start, end],
    );
    return groupBy(rows, report => report.spotId);
  }

  async dismissReports(transaction, reportIds) {
    await transaction.query(
      `UPDATE reports SET state = 'dismissed' WHERE id = ANY($1)`,
      [reportIds],
    );
  }

  /** The reset_verified_spot trigger resets each spot and dismisses its reports. */
  async setVerifiedToday(transaction, spotIds) {
    await transaction.query(
      `UPDATE spots SET last_verified_at = (now() AT TIME ZONE 'Asia/Tokyo')::date
       WHERE id = ANY($1)`,
      [spotIds],
    );
  }
}
