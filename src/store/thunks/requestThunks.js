import { nanoid } from '@reduxjs/toolkit';
import { needsFetch } from '../../domain/tiles';
import { selectIsActive } from '../selectors/appSelectors';
import { selectIsDisconnected } from '../slices/deviceSlice';
import { requestEnded, requestStarted } from '../slices/tilesSlice';

export function needsRequest({ tiles }, requestKey, cacheEntry, nowMs) {
  return (
    !tiles.inFlight[requestKey] &&
    (tiles.failures[requestKey] || needsFetch(cacheEntry, nowMs))
  );
}

/**
 * Runs `sendRequest(requestId)` and records its progress and result under `requestKeys`. A forced
 * request in the background is recorded as failed, so that the next load repeats it.
 */
export const trackRequest =
  (requestKeys, isForced, sendRequest) => async (dispatch, getState) => {
    const isActive = selectIsActive(getState());
    if (!isActive && !isForced) {
      return;
    }
    const requestId = nanoid();
    dispatch(requestStarted({ requestKeys, requestId }));
    const canSend = isActive && (isForced || !selectIsDisconnected(getState()));
    const hasFailed =
      !canSend ||
      (await sendRequest(requestId).then(
        () => false,
        () => true,
      ));
    dispatch(requestEnded({ requestKeys, requestId, hasFailed }));
  };
