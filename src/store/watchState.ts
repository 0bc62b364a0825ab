import {addListener, type UnknownAction} from '@reduxjs/toolkit';

import type {AppThunk, RootState} from './types';

/** Calls `onChange` whenever the result of `selectValue` changes identity. */
export function watchState<T>(
  selectValue: (state: RootState) => T,
  onChange: (value: T) => void | Promise<void>,
): AppThunk {
  return (dispatch, getState) => {
    const listener = addListener.withTypes<RootState>()({
      predicate: (_action: UnknownAction, state, previousState) =>
        selectValue(state) !== selectValue(previousState),
      effect: () => onChange(selectValue(getState())),
    });
    dispatch(listener);
  };
}
