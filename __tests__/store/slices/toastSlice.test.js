import {
  toastHidden,
  toastShown,
  toastSlice,
} from '../../../src/store/slices/toastSlice';

test('hiding a replaced toast leaves the current one', () => {
  const firstToast = toastSlice.reducer(null, toastShown('reportQueued'));
  const secondToast = toastSlice.reducer(firstToast, toastShown('saveFailed'));

  expect(toastSlice.reducer(secondToast, toastHidden(firstToast.id))).toBe(
    secondToast,
  );
});
