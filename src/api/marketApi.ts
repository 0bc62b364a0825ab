import {
  type BaseQueryApi,
  createApi,
  fakeBaseQuery,
  type RootState,
} from '@reduxjs/toolkit/query/react';

import {MINUTE_MS} from '../domain/calendarDate';
import type {CurrencyCode} from '../domain/currency';
import {GOLD_SYMBOL} from '../domain/quote';
import type {AppServices} from '../services/AppServices';
import {
  type CandlesRequest,
  FX_RESOURCE,
  getCandlesResource,
  getFxHistoryResource,
  getQuotesResource,
  INSTRUMENTS_RESOURCE,
  MARKET_HOURS_RESOURCE,
  NEWS_RESOURCE,
  ODDS_RESOURCE,
  REAL_RATE_RESOURCE,
} from './resources';
import {
  fetchSnapshot,
  readCachedSnapshot,
  type Resource,
  type Snapshot,
  writeCachedSnapshot,
} from './snapshot';
import type {Quote} from './types';

export const QUOTE_POLL_INTERVAL_MS = 30_000;
export const DATA_POLL_INTERVAL_MS = 15 * MINUTE_MS;

type ApiState = RootState<Record<never, never>, string, 'marketApi'>;

type QueryResult<T> =
  {data: Snapshot<T>; meta?: {isFromFile: true}} | {error: string};

/**
 * The first query of a resource answers from the file cache when it can, and
 * `revalidateFileResult` then starts the request. Later queries always request.
 */
async function queryResource<T>(
  resource: Resource<T>,
  {extra, getState, queryCacheKey = ''}: BaseQueryApi,
): Promise<QueryResult<T>> {
  const {files, http} = (extra as {services: AppServices}).services;
  const entry = (getState() as ApiState).marketApi.queries[queryCacheKey];
  const current = entry?.data as Snapshot<T> | undefined;

  const stored = current
    ? undefined
    : await readCachedSnapshot(files, resource);
  if (stored) {
    return {data: stored, meta: {isFromFile: true}};
  }
  try {
    const snapshot = await fetchSnapshot(http, resource, current);
    if (snapshot.data !== current?.data) {
      await writeCachedSnapshot(files, resource, snapshot);
    }
    return {data: snapshot};
  } catch (error) {
    return {error: `GET ${resource.path} failed: ${String(error)}`};
  }
}

const baseApi = createApi({
  reducerPath: 'marketApi',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['Resource', 'Retry'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

interface QueryLifecycle {
  dispatch: (action: ReturnType<typeof baseApi.util.invalidateTags>) => unknown;
  queryFulfilled: Promise<{meta?: unknown}>;
}

async function revalidateFileResult(
  key: string,
  {dispatch, queryFulfilled}: QueryLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => undefined);
  if (result?.meta) {
    dispatch(baseApi.util.invalidateTags([{type: 'Resource', id: key}]));
  }
}

function defineEndpoint<T, Argument = void>(
  getResource: (argument: Argument) => Resource<T>,
) {
  return {
    // Unchanged replies already keep their identity, through the ETag.
    structuralSharing: false,
    queryFn: (argument: Argument, api: BaseQueryApi) =>
      queryResource(getResource(argument), api),
    providesTags: (
      result: Snapshot<T> | undefined,
      error: unknown,
      argument: Argument,
    ) => {
      const {key, isIncomplete} = getResource(argument);
      const needsRetry = error || (result && isIncomplete?.(result.data));
      return [
        {type: 'Resource' as const, id: key},
        ...(needsRetry ? (['Retry'] as const) : []),
      ];
    },
    onQueryStarted: (argument: Argument, lifecycle: QueryLifecycle) =>
      revalidateFileResult(getResource(argument).key, lifecycle),
  };
}

const referenceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getInstruments: build.query(defineEndpoint(() => INSTRUMENTS_RESOURCE)),
    getMarketHours: build.query(defineEndpoint(() => MARKET_HOURS_RESOURCE)),
    getFxRates: build.query(defineEndpoint(() => FX_RESOURCE)),
    getRealRate: build.query(defineEndpoint(() => REAL_RATE_RESOURCE)),
    getNews: build.query(defineEndpoint(() => NEWS_RESOURCE)),
    getOdds: build.query(defineEndpoint(() => ODDS_RESOURCE)),
    getCandles: build.query(
      defineEndpoint((request: CandlesRequest) => getCandlesResource(request)),
    ),
    getFxHistory: build.query(
      defineEndpoint((currency: CurrencyCode) =>
        getFxHistoryResource(currency),
      ),
    ),
  }),
});

export const selectInstrumentsQuery =
  referenceApi.endpoints.getInstruments.select(undefined);

/** Quotes follow the instrument list, so that contracts roll without a release. */
function getQuotedSymbols({getState}: BaseQueryApi): string[] {
  const instruments = selectInstrumentsQuery(getState() as ApiState).data;
  return instruments?.data.map(({symbol}) => symbol) ?? [GOLD_SYMBOL];
}

/** A successful quote request retries failed and incomplete queries before their poll. */
async function retryQueries({
  dispatch,
  queryFulfilled,
}: QueryLifecycle): Promise<void> {
  if (await queryFulfilled.catch(() => undefined)) {
    dispatch(baseApi.util.invalidateTags(['Retry']));
  }
}

export const marketApi = referenceApi.injectEndpoints({
  endpoints: build => ({
    getQuotes: build.query<Snapshot<Quote[]>, void>({
      ...defineEndpoint(() => getQuotesResource([])),
      queryFn: (_argument, api) =>
        queryResource(getQuotesResource(getQuotedSymbols(api)), api),
      onQueryStarted: async (_argument, lifecycle) => {
        await revalidateFileResult(getQuotesResource([]).key, lifecycle);
        await retryQueries(lifecycle);
      },
    }),
  }),
});
