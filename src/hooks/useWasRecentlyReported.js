import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectHasRecentReport } from '../store/slices/reportsSlice';
import { useServices } from './useServices';

/** Reads the history once, on mount, so that a report that is being sent does not count. */
export function useWasRecentlyReported(spot) {
  const store = useStore();
  const { clock } = useServices();
  const [wasReported] = useState(() =>
    selectHasRecentReport(store.getState(), spot.id, clock.getNowMs()),
  );
  return wasReported;
}
