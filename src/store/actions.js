// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** Payload: a value for each of USER_DATA_ENTRIES, and `unreadableEntryNames`. */
export const userDataLoaded = createAction('userData/loaded');

export const localDataCleared = createAction('userData/cleared');
