import { downloadRemoved } from '../slices/downloadSlice';
import { toastShown } from '../slices/toastSlice';
import { evictUnprotectedTiles } from './evictionThunks';

export const removeDownload = () => async dispatch => {
  dispatch(downloadRemoved());
  await dispatch(evictUnprotectedTiles()).catch(() =>
    dispatch(toastShown('clearFailed')),
  );
};
