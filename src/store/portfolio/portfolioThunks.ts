import {EMPTY_PORTFOLIO} from '../../domain/portfolio/holdings';
import {validateChange} from '../../domain/portfolio/schema';
import type {Portfolio} from '../../domain/portfolio/types';
import type {DocumentStore} from '../persistence/documentStore';
import {createSerialQueue, type SerialQueue} from '../persistence/serialQueue';
import type {AppThunk} from '../types';
import {PORTFOLIO_FORMAT} from './portfolioFormat';
import {
  portfolioLoaded,
  portfolioStored,
  selectPortfolio,
  selectPortfolioStatus,
} from './portfolioSlice';

type PortfolioStore = DocumentStore<Portfolio>;

const queues = new WeakMap<PortfolioStore, SerialQueue>();

/** Runs `operation` once every earlier one has updated both the file and the state. */
function runExclusively(
  operation: (store: PortfolioStore) => Promise<void>,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {getDocumentStore}) => {
    const store = getDocumentStore(PORTFOLIO_FORMAT);
    const enqueue = queues.get(store) ?? createSerialQueue();
    queues.set(store, enqueue);
    return enqueue(() => operation(store));
  };
}

/** Never rejects: the outcome is in `selectPortfolioStatus`. */
export function loadPortfolio(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runExclusively(async store => {
        dispatch(portfolioLoaded(await store.load()));
      }),
    );
}

/**
 * Applies `change` to the latest portfolio, validates and writes the result, and
 * only then updates the state. Rejects with the cause, and changes nothing, when
 * any of these steps fails.
 */
export function updatePortfolio(
  change: (portfolio: Portfolio) => Portfolio,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runExclusively(async store => {
        const status = selectPortfolioStatus(getState());
        if (status !== 'ready') {
          throw new Error(`Cannot update a portfolio with status ${status}.`);
        }
        const original = selectPortfolio(getState());
        const portfolio = change(original);
        validateChange(original, portfolio);
        await store.save(portfolio);
        dispatch(portfolioStored(portfolio));
      }),
    );
}

/** Like `updatePortfolio`, but archives a document that did not load. */
export function replacePortfolio(
  replacement: Portfolio,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runExclusively(async store => {
        const portfolio = PORTFOLIO_FORMAT.parse(replacement);
        if (selectPortfolioStatus(getState()) === 'ready') {
          await store.save(portfolio);
        } else {
          await store.replace(portfolio);
        }
        dispatch(portfolioStored(portfolio));
      }),
    );
}

/** Deletes every generation and archive. */
export function deletePortfolio(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runExclusively(async store => {
        await store.deleteAll();
        dispatch(portfolioStored(EMPTY_PORTFOLIO));
      }),
    );
}
