import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectIsAwaitingOrigin,
  selectIsOriginApproximate,
  selectOrigin,
  selectPositionStatus,
} from '../store/selectors/originSelectors';
import { selectIsLocating } from '../store/slices/locationSlice';
import { getLocalizedName } from '../utils/placeText';
import { joinParts } from '../utils/text';

/** Returns the origin of distances, with a note for the user unless it is a current, precise position. */
export function useOrigin() {
  const { t, i18n } = useTranslation();
  const origin = useSelector(selectOrigin);
  const isAwaitingOrigin = useSelector(selectIsAwaitingOrigin);
  const isApproximate = useSelector(selectIsOriginApproximate);
  const positionStatus = useSelector(selectPositionStatus);
  const isLocating = useSelector(selectIsLocating);

  function getOriginNote() {
    if (isAwaitingOrigin) {
      return t('origin.locating');
    }
    if (origin.type !== 'position') {
      const areaNote = origin.name
        ? t('origin.named', { name: getLocalizedName(origin, i18n.language) })
        : t(`origin.${origin.type}`);
      const isTemporary = isLocating && origin.type !== 'searchedArea';
      return joinParts([areaNote, isTemporary && t('origin.locating')]);
    }
    if (positionStatus !== 'current') {
      return t(`origin.${positionStatus}`);
    }
    return isApproximate ? t('origin.approximate') : null;
  }

  return {
    origin,
    /** The origin unless it is the position, so a position refresh leaves this unchanged. */
    area: origin.type === 'position' ? null : origin,
    originNote: getOriginNote(),
    isAwaitingOrigin,
    isApproximate,
  };
}
