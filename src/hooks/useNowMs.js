import { useSelector } from 'react-redux';
import { selectNowMs } from '../store/slices/deviceSlice';

/** The shared clock, which advances on the minute. */
export function useNowMs() {
  return useSelector(selectNowMs);
}
