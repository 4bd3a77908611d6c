import { createSlice, nanoid } from '@reduxjs/toolkit';

/** The visible toast, or null. `name` is a key under `toast` in the translations. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: {
      prepare: (name, undoAction = null) => ({
        payload: { id: nanoid(), name, undoAction },
      }),
      reducer: (_state, { payload: toast }) => toast,
    },
    toastHidden: (state, { payload: toastId }) =>
      state?.id === toastId ? null : state,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
export const selectToast = toastSlice.selectSlice;
