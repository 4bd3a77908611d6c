import { v4 as createUuid } from 'uuid';
import { scheduleRetry } from '../../domain/reportRetry';
import { getTileKey } from '../../domain/tiles';
import { selectCanSendReports } from '../selectors/appSelectors';
import { selectIsDisconnected } from '../slices/deviceSlice';
import {
  reportAccepted,
  reportDequeued,
  reportLocked,
  reportQueued,
  reportRescheduled,
  reportUnlocked,
  selectHasRecentReport,
} from '../slices/reportsSlice';
import { toastShown } from '../slices/toastSlice';
import { loadTiles } from './tileThunks';
import { saveUserDataEntry } from './userDataThunks';

const TOAST_BY_OUTCOME = {
  accepted: 'reportSent',
  duplicate: 'alreadyReported',
  rejected: 'reportRejected',
  queued: 'reportQueued',
};

/** Stores a new report, makes its first attempt when there is a connection, and shows the outcome. */
export const submitReport =
  (spot, { reason, comment }) =>
  async (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    if (selectHasRecentReport(getState(), spot.id, nowMs)) {
      dispatch(toastShown('alreadyReported'));
      return;
    }
    const report = {
      id: createUuid(),
      spotId: spot.id,
      reason,
      comment,
      deviceToken: getState().settings.installId,
      createdAt: new Date(nowMs).toISOString(),
      tileKey: getTileKey(spot),
      attempts: 0,
      lastError: null,
      nextAttemptAtMs: nowMs,
    };
    dispatch(reportLocked(report.id));
    dispatch(reportQueued(report));
    const isStored = await dispatch(saveUserDataEntry('pendingReports'));
    const outcome = selectIsDisconnected(getState())
      ? 'queued'
      : await dispatch(attemptReport(report));
    dispatch(reportUnlocked(report.id));
    dispatch(
      toastShown(
        outcome === 'queued' && !isStored
          ? 'reportNotStored'
          : TOAST_BY_OUTCOME[outcome],
      ),
    );
  };

export const sendQueuedReport = report => async dispatch => {
  dispatch(reportLocked(report.id));
  const outcome = await dispatch(attemptReport(report));
  dispatch(reportUnlocked(report.id));
  if (outcome === 'dropped') {
    dispatch(toastShown('reportDropped'));
  }
};

/** Resolves to 'accepted', 'duplicate', 'rejected', 'queued' or 'dropped'. */
const attemptReport =
  report =>
  async (dispatch, _getState, { api, clock }) => {
    let outcome;
    try {
      outcome = await api.postReport(report);
    } catch (error) {
      return dispatch(recordFailedAttempt(report, error));
    }
    dispatch(reportDequeued(report.id));
    if (outcome === 'accepted') {
      dispatch(
        reportAccepted({ spotId: report.spotId, sentAtMs: clock.getNowMs() }),
      );
      // The report may have flagged or hidden the spot.
      dispatch(loadTiles([report.tileKey], { isForced: true }));
    }
    return outcome;
  };

const recordFailedAttempt =
  (report, error) =>
  (dispatch, getState, { clock }) => {
    // Losing the connection or leaving the app interrupts a request, and does not use an attempt.
    if (!selectCanSendReports(getState())) {
      return 'queued';
    }
    const rescheduledReport = scheduleRetry(
      report,
      error.message,
      clock.getNowMs(),
    );
    dispatch(
      rescheduledReport
        ? reportRescheduled(rescheduledReport)
        : reportDequeued(report.id),
    );
    return rescheduledReport ? 'queued' : 'dropped';
  };
