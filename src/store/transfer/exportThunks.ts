import {toLocalDate} from '../../domain/calendarDate';
import type {ExchangeRates} from '../../domain/exchangeRates';
import type {Portfolio} from '../../domain/portfolio/types';
import {encodeBackup} from '../../domain/transfer/backup';
import {
  encodeHoldingsCsv,
  encodeSalesCsv,
} from '../../domain/transfer/csvExport';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../portfolio/portfolioSlice';
import type {AppThunk} from '../types';

export type ExportKind = 'backup' | 'holdings' | 'sales';

interface ExportFormat {
  extension: string;
  mimeType: string;
  encode(portfolio: Portfolio, rates: ExchangeRates): string;
}

/** Only the sales export uses exchange rates. */
const NO_RATES: ExchangeRates = {latest: undefined, history: {}};

const CSV = {extension: 'csv', mimeType: 'text/csv'};

const EXPORT_FORMATS: Record<ExportKind, ExportFormat> = {
  backup: {
    extension: 'json',
    mimeType: 'application/json',
    encode: portfolio => encodeBackup({portfolio, exportedAt: Date.now()}),
  },
  holdings: {...CSV, encode: ({holdings}) => encodeHoldingsCsv(holdings)},
  sales: {...CSV, encode: encodeSalesCsv},
};

/** Writes an export file and opens the share sheet. Rejects when either fails. */
export function exportPortfolio(
  kind: ExportKind,
  rates = NO_RATES,
): AppThunk<Promise<'shared' | 'cancelled'>> {
  return async (_dispatch, getState, {services: {files, sharing}}) => {
    const status = selectPortfolioStatus(getState());
    if (status !== 'ready') {
      throw new Error(`Cannot export a portfolio with status ${status}.`);
    }
    const {extension, mimeType, encode} = EXPORT_FORMATS[kind];
    const name = `troyline-${kind}-${toLocalDate(Date.now())}.${extension}`;
    const contents = encode(selectPortfolio(getState()), rates);

    await files.writeFile('exports', name, contents);
    // The lengths are compared trimmed, because a reader may drop the BOM.
    const written = await files.readFile('exports', name);
    if (written.trimStart().length !== contents.trimStart().length) {
      throw new Error(`File ${name} was written incompletely.`);
    }
    return sharing.shareFile(name, mimeType);
  };
}

export function deleteExportFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services: {files}}) => {
    for (const name of await files.listFiles('exports')) {
      await files.deleteFile('exports', name);
    }
  };
}
