import { isAnyOf } from '@reduxjs/toolkit';
import { userDataLoaded } from '../actions';
import { USER_DATA_ENTRIES } from '../persistence/userDataEntries';
import { downloadCompleted } from '../slices/downloadSlice';
import { favouriteAdded, favouriteRemoved } from '../slices/favouritesSlice';
import { languageChanged, radiusChanged } from '../slices/settingsSlice';
import { toastShown } from '../slices/toastSlice';
import { saveUserDataEntry } from '../thunks/userDataThunks';

const isUserEdit = isAnyOf(
  favouriteAdded,
  favouriteRemoved,
  radiusChanged,
  languageChanged,
  downloadCompleted,
);

/** Saves each entry when its value changes. */
export const userDataListeners = Object.entries(USER_DATA_ENTRIES).map(
  ([name, { select }]) => ({
    predicate: (action, state, previousState) =>
      !userDataLoaded.match(action) && select(state) !== select(previousState),
    async effect(action, { dispatch }) {
      const isStored = await dispatch(saveUserDataEntry(name));
      if (!isStored && isUserEdit(action)) {
        dispatch(toastShown('saveFailed'));
      }
    },
  }),
);
