import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

/** Binds a constant object of action creators to the store. The functions keep their identity. */
export function useActions(actionCreators) {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators(actionCreators, dispatch),
    [actionCreators, dispatch],
  );
}
