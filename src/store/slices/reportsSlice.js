import { createSlice } from '@reduxjs/toolkit';
import { REPORT } from '../../config/constants';
import { isExpired } from '../../domain/expiry';
import { localDataCleared, userDataLoaded } from '../actions';

const initialState = {
  /** @type {import('../../domain/reportRetry').PendingReport[]} */
  pending: [],
  /** The ids of the pending reports that are being stored or sent. The queue skips them. */
  lockedIds: [],
  /** @type {{spotId: string, sentAtMs: number}[]} Reports that the server accepted recently. */
  sent: [],
};

const isRecent = (sentReport, nowMs) =>
  !isExpired(sentReport.sentAtMs, REPORT.REPEAT_INTERVAL_MS, nowMs);

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportLocked(state, { payload: reportId }) {
      state.lockedIds.push(reportId);
    },
    reportUnlocked(state, { payload: reportId }) {
      state.lockedIds = state.lockedIds.filter(id => id !== reportId);
    },
    reportQueued(state, { payload: report }) {
      state.pending.push(report);
    },
    reportRescheduled(state, { payload: rescheduledReport }) {
      state.pending = state.pending.map(report =>
        report.id === rescheduledReport.id ? rescheduledReport : report,
      );
    },
    reportDequeued(state, { payload: reportId }) {
      state.pending = state.pending.filter(report => report.id !== reportId);
    },
    reportAccepted(state, { payload: { spotId, sentAtMs } }) {
      state.sent = [
        ...state.sent.filter(sentReport => isRecent(sentReport, sentAtMs)),
        { spotId, sentAtMs },
      ];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.pending = payload.pendingReports;
        state.sent = payload.sentReports;
      })
      .addCase(localDataCleared, () => initialState),
  selectors: {
    selectPendingReportCount: state => state.pending.length,
    selectHasRecentReport: (state, spotId, nowMs) =>
      state.pending.some(report => report.spotId === spotId) ||
      state.sent.some(
        sentReport =>
          sentReport.spotId === spotId && isRecent(sentReport, nowMs),
      ),
  },
});

export const {
  reportLocked,
  reportUnlocked,
  reportQueued,
  reportRescheduled,
  reportDequeued,
  reportAccepted,
} = reportsSlice.actions;
export const { selectPendingReportCount, selectHasRecentReport } =
  reportsSlice.selectors;
