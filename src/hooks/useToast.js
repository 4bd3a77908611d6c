import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastHidden } from '../store/slices/toastSlice';

export function useToast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const hideToast = () => dispatch(toastHidden(toast.id));
  return {
    toast,
    runUndoAction() {
      dispatch(toast.undoAction);
      hideToast();
    },
    hideToast,
  };
}
