import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsUserDataLoaded } from '../store/slices/persistenceSlice';
import { startApp } from '../store/thunks/appThunks';

/** Starts the app, and returns true once its stored settings are loaded. */
export function useAppStart() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(startApp()), [dispatch]);
  return useSelector(selectIsUserDataLoaded);
}
