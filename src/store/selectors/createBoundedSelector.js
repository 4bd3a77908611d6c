import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * For a selector with a primitive input that keeps changing, such as the time or a tile key:
 * createSelector would retain a result for every value. This retains two, because listeners
 * compare the results for the current and the previous state.
 */
export const createBoundedSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 2 },
});
