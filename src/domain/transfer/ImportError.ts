type ImportErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'noRows'
  | 'noHeader'
  | 'salesFile'
  | 'missingQuantity'
  | 'missingPrice'
  | 'missingDate'
  | 'duplicateColumn'
  | 'twoQuantities'
  | 'unclosedQuote'
  | 'tooManyRows'
  | 'tooManyHoldings'
  | 'invalidJson'
  | 'foreignFile'
  | 'newerVersion'
  | 'invalidHolding'
  | 'invalidSale'
  | 'invalidBackup';

/** The refusal of a whole file. `details` holds the values that its message names. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: Record<string, string | number> = {},
  ) {
    super(`Import refused with ${code}: ${JSON.stringify(details)}`);
  }
}
