import { createErrorResponse } from './errorResponse.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;
const COUNTING_WINDOW_MS = 90 * DAY_MS;
const FLAG_THRESHOLD = 3;
const HIDE_THRESHOLD = 5;
const MAX_COMMENT_LENGTH = 200;
const COUNTING_REASONS = [
  'no_outlet',
  'not_for_customers',
  'closed_permanently',
];
const CONTENT_FIELDS = ['spotId', 'reason', 'comment', 'deviceToken'];
const DATETIME_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const isString = value => typeof value === 'string';
const isUuid = value => isString(value) && UUID_PATTERN.test(value);
const stripControlCharacters = text => text.replace(/\p{Cc}/gu, '');

/** Date accepts 30 February and converts it to March, so the date must survive a round trip. */
function isDatetime(value) {
  const date = isString(value) && DATETIME_PATTERN.exec(value)?.[1];
  return Boolean(date && new Date(date).toJSON()?.startsWith(date));
}

const FIELD_VALIDATORS = {
  id: isUuid,
  spotId: isString,
  reason: reason => [...COUNTING_REASONS, 'hours_wrong'].includes(reason),
  comment: (comment = '') =>
    isString(comment) &&
    [...stripControlCharacters(comment)].length <= MAX_COMMENT_LENGTH,
  deviceToken: isUuid,
  createdAt: isDatetime,
};

function applyReportThresholds(spot, spotReports, nowMs) {
  const countingReports = spotReports.filter(
    report =>
      COUNTING_REASONS.includes(report.reason) &&
      nowMs - report.receivedAtMs < COUNTING_WINDOW_MS,
  );
  spot.reportCount = new Set(
    countingReports.map(report => report.deviceToken),
  ).size;
  spot.updatedAt = new Date(nowMs).toISOString();
  if (spot.reportCount >= HIDE_THRESHOLD) {
    spot.status = 'hidden';
  } else if (spot.reportCount >= FLAG_THRESHOLD && spot.status === 'active') {
    spot.status = 'flagged';
  }
}

export function postReport({ spots, reports }, body, nowMs) {
  const invalidFieldMessages = Object.entries(FIELD_VALIDATORS)
    .filter(([fieldName, isValid]) => !isValid(body?.[fieldName]))
    .map(([fieldName]) => `${fieldName}: is invalid`);
  if (invalidFieldMessages.length > 0) {
    return createErrorResponse(422, invalidFieldMessages.join('; '));
  }
  const spot = spots.find(({ id }) => id === body.spotId);
  if (!spot) {
    return createErrorResponse(422, 'spotId: must be the id of a spot');
  }

  const report = {
    ...body,
    comment: stripControlCharacters(body.comment ?? ''),
    receivedAtMs: nowMs,
  };
  const createdResponse = { status: 201, body: { id: report.id } };

  const storedReport = reports.find(({ id }) => id === report.id);
  if (storedReport) {
    return CONTENT_FIELDS.every(name => storedReport[name] === report[name])
      ? createdResponse
      : createErrorResponse(422, 'id: belongs to a different report');
  }
  const earlierReports = reports.filter(({ spotId }) => spotId === spot.id);
  const isRepeat = earlierReports.some(
    ({ deviceToken, receivedAtMs }) =>
      deviceToken === report.deviceToken && nowMs - receivedAtMs < DAY_MS,
  );
  if (isRepeat) {
    return createErrorResponse(409, 'Already reported today');
  }

  reports.push(report);
  if (COUNTING_REASONS.includes(report.reason)) {
    applyReportThresholds(spot, [...earlierReports, report], nowMs);
  }
  return createdResponse;
}
