import { useSelector } from 'react-redux';
import { selectIsOriginApproximate } from '../store/selectors/originSelectors';
import { selectFavouriteIds } from '../store/selectors/spotSelectors';
import { useNowMs } from './useNowMs';
import { useSpotActions } from './useSpotActions';

/** Returns the props that every SpotList has in common. */
export function useSpotListProps() {
  const { openDetail, toggleFavourite } = useSpotActions();
  return {
    nowMs: useNowMs(),
    favouriteIds: useSelector(selectFavouriteIds),
    isApproximate: useSelector(selectIsOriginApproximate),
    onOpenDetail: openDetail,
    onToggleFavourite: toggleFavourite,
  };
}
