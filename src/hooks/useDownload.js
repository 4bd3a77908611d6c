import { useSelector } from 'react-redux';
import {
  downloadRequested,
  selectDownloads,
  selectDownloadStatus,
} from '../store/slices/downloadSlice';
import { removeDownload } from '../store/thunks/downloadThunks';
import { useActions } from './useActions';

const ACTIONS = {
  onStart: () => downloadRequested(),
  onRemove: removeDownload,
};

/** Returns the props of DownloadPanel. */
export function useDownload() {
  return {
    status: useSelector(selectDownloadStatus),
    ...useSelector(selectDownloads),
    ...useActions(ACTIONS),
  };
}
