import type {UnknownAction} from '@reduxjs/toolkit';

import {i18n} from '../../i18n';
import {toastShown} from '../toastSlice';
import type {AppThunk, RootState} from '../types';
import {watchState} from '../watchState';
import type {DocumentFormat} from './documentStore';

interface PreferencesBinding<T> {
  format: DocumentFormat<T>;
  selectData: (state: RootState) => T;
  /** `data` is undefined when no usable document exists. */
  restoreData: (data: T | undefined) => UnknownAction;
}

/**
 * Loads a small document into the store, and saves it after every change. Files
 * that cannot be loaded are archived at the first change, never overwritten.
 */
export function persistPreferences<T>({
  format,
  selectData,
  restoreData,
}: PreferencesBinding<T>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {getDocumentStore}) => {
    const store = getDocumentStore(format);
    const {status, data} = await store.load();
    let needsArchive = status === 'unreadable' || status === 'newerVersion';
    dispatch(restoreData(data));

    async function saveData(changedData: T): Promise<void> {
      try {
        await (needsArchive
          ? store.replace(changedData)
          : store.save(changedData));
        needsArchive = false;
      } catch {
        dispatch(toastShown({tone: 'error', message: i18n.t('saveFailed')}));
      }
    }

    dispatch(watchState(selectData, saveData));
  };
}
