import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {marketApi} from '../api/marketApi';
import type {AppServices} from '../services/AppServices';
import {
  createDocumentStore,
  type DocumentFormat,
  type DocumentStore,
} from './persistence/documentStore';
import {rootReducer} from './rootReducer';
import type {ThunkDependencies} from './types';

export function createAppStore(services: AppServices) {
  const documentStores = new Map<string, DocumentStore<unknown>>();

  function getDocumentStore<T>(format: DocumentFormat<T>): DocumentStore<T> {
    const store =
      documentStores.get(format.name) ??
      createDocumentStore<unknown>(services.files, format);
    documentStores.set(format.name, store);
    return store as DocumentStore<T>;
  }

  const dependencies: ThunkDependencies = {services, getDocumentStore};

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks traverse every cached candle on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(marketApi.middleware),
    // Animation frames, the default batching, do not run in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}
