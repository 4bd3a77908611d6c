import { v4 as createUuid } from 'uuid';
import { scheduleRetry } from '../../domain/reportRetry';
import { getTileKey } from '../../domain/tiles';
import { selectIsActive } from '../selectors/appSelectors';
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
  dropped: 'reportDropped',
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
    const canSend =
      selectIsActive(getState()) && !selectIsDisconnected(getState());
    const outcome = canSend ? await dispatch(attemptReport(report)) : 'queued';
    dispatch(reportUnlocked(report.id));
    if (outcome === 'queued' && !isStored) {
      dispatch(toastShown('reportNotStored'));
    } else if (outcome !== 'cleared') {
      dispatch(toastShown(TOAST_BY_OUTCOME[outcome]));
    }
  };

export const sendQueuedReport = report => async dispatch => {
  dispatch(reportLocked(report.id));
  const outcome = await dispatch(attemptReport(report));
  dispatch(reportUnlocked(report.id));
  // The user was told that the report would be sent, so only a different result has a toast.
  if (['duplicate', 'rejected', 'dropped'].includes(outcome)) {
    dispatch(toastShown(TOAST_BY_OUTCOME[outcome]));
  }
};

/** Resolves to a key of TOAST_BY_OUTCOME, or to 'cleared' if local data was cleared meanwhile. */
const attemptReport =
  report =>
  async (dispatch, getState, { api, clock }) => {
    const isCleared = () =>
      !getState().reports.pending.some(({ id }) => id === report.id);
    let outcome;
    try {
      outcome = await api.postReport(report);
    } catch (error) {
      return isCleared()
        ? 'cleared'
        : dispatch(recordFailedAttempt(report, error));
    }
    if (isCleared()) {
      return 'cleared';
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
    // A request that lost its connection does not use an attempt.
    if (selectIsDisconnected(getState())) {
      return 'queued';
    }
    const rescheduledReport = scheduleRetry(
      report,
      error.message,
      clock.getNowMs(),
    );
    if (rescheduledReport) {
      dispatch(reportRescheduled(rescheduledReport));
      return 'queued';
    }
    // A toast in the background is not visible, so the last attempt is repeated on resume.
    if (!selectIsActive(getState())) {
      return 'queued';
    }
    dispatch(reportDequeued(report.id));
    return 'dropped';
  };
