import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';

import type {AppServices} from '../services/AppServices';
import type {createAppStore} from './createAppStore';
import type {DocumentFormat, DocumentStore} from './persistence/documentStore';
import type {rootReducer} from './rootReducer';

export interface ThunkDependencies {
  services: AppServices;
  /** Returns the one store of `format`, so that all its writes are serialized. */
  getDocumentStore<T>(format: DocumentFormat<T>): DocumentStore<T>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
