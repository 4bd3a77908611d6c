import { getAttemptDelayMs } from '../../domain/reportRetry';
import { selectCanSendReports } from '../selectors/appSelectors';
import { sendQueuedReport } from '../thunks/reportThunks';
import { hasChanged } from './hasChanged';

/** Waits for the report that is due first and sends it. Each change to the queue restarts the wait. */
export const reportQueueListener = {
  predicate: hasChanged(selectCanSendReports, state => state.reports),
  async effect(
    _action,
    { cancelActiveListeners, delay, dispatch, getState, extra: { clock } },
  ) {
    cancelActiveListeners();
    const { pending, lockedIds } = getState().reports;
    const getDelayMs = report => getAttemptDelayMs(report, clock.getNowMs());
    const [nextReport] = pending
      .filter(report => !lockedIds.includes(report.id))
      .sort((first, second) => getDelayMs(first) - getDelayMs(second));
    if (nextReport && selectCanSendReports(getState())) {
      await delay(getDelayMs(nextReport));
      dispatch(sendQueuedReport(nextReport));
    }
  },
};
