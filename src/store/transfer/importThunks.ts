import uuid from 'react-native-uuid';

import type {HoldingInput} from '../../domain/portfolio/schema';
import type {Portfolio} from '../../domain/portfolio/types';
import {
  checkFileSize,
  type ImportFile,
  parseImportFile,
} from '../../domain/transfer/importFile';
import {addImportedHoldings} from '../../domain/transfer/importPlan';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../portfolio/portfolioSlice';
import {replacePortfolio, updatePortfolio} from '../portfolio/portfolioThunks';
import type {AppThunk} from '../types';

export interface ImportReceipt {
  kind: ImportFile['kind'];
  holdingCount: number;
  saleCount: number;
  /** What undo restores; undefined when the earlier document did not load. */
  previous?: Portfolio;
}

/** Resolves with null when the user cancels. An oversized file is never read. */
export function pickImportFile(): AppThunk<Promise<ImportFile | null>> {
  return async (_dispatch, _getState, {services}) => {
    const document = await services.documentPicker.pickDocument();
    if (!document) {
      return null;
    }
    checkFileSize(document.name, document.size ?? 0);
    return parseImportFile(document.name, await document.readText());
  };
}

export function restoreBackup(
  portfolio: Portfolio,
): AppThunk<Promise<ImportReceipt>> {
  return async (dispatch, getState) => {
    const isReady = selectPortfolioStatus(getState()) === 'ready';
    const previous = isReady ? selectPortfolio(getState()) : undefined;
    await dispatch(replacePortfolio(portfolio));
    return {
      kind: 'backup',
      holdingCount: portfolio.holdings.length,
      saleCount: portfolio.sales.length,
      previous,
    };
  };
}

export function importHoldings(
  inputs: readonly HoldingInput[],
): AppThunk<Promise<ImportReceipt>> {
  return async dispatch => {
    let previous: Portfolio | undefined;
    await dispatch(
      updatePortfolio(portfolio => {
        previous = portfolio;
        return addImportedHoldings(portfolio, inputs, Date.now(), () =>
          uuid.v4(),
        );
      }),
    );
    return {
      kind: 'spreadsheet',
      holdingCount: inputs.length,
      saleCount: 0,
      previous,
    };
  };
}
